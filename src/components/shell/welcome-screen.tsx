import { useRouter } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Brand } from '@/components/ui/brand';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Pill } from '@/components/ui/pill';
import { ArrivalHeading, ScreenFrame } from '@/components/ui/screen-parts';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StatusStrips } from '@/components/ui/status-strips';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { TopBar } from '@/components/ui/top-bar';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useSession } from '@/hooks/use-session';
import { useSignIn } from '@/hooks/use-sign-in';
import { useTheme } from '@/hooks/use-theme';
import { useZone } from '@/hooks/use-zone';
import { useSettings } from '@/lib/settings-store';

import { WelcomeDrawing } from './welcome-drawing';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isShort, isCramped } = useLayout();
  const isContrast = useTheme().name === 'contrast';
  const headline = isCramped ? 'title' : 'display';
  return (
    <ThemeScope name={isContrast ? 'contrast' : 'dark'}>
      <ScreenFrame title={t('common.appName')}>
        <TopBar back={false}>
          <Brand />
        </TopBar>
        <View role="main" className="flex-1">
          <StatusStrips />
          <ScrollBody>
            <Column className="grow justify-center gap-5 pb-3 pt-2">
              {isShort || isContrast ? null : (
                <View className="max-h-80 min-h-32 grow">
                  <WelcomeDrawing />
                </View>
              )}
              <ArrivalHeading variant={headline}>
                {t('shell.welcome.headline')}{' '}
                <Text variant={headline} tone="action">
                  {t('shell.welcome.headlineEnd')}
                </Text>
              </ArrivalHeading>
              <ServiceDescription />
              <Actions />
            </Column>
          </ScrollBody>
        </View>
      </ScreenFrame>
    </ThemeScope>
  );
}

function ServiceDescription(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useZone().data;
  return (
    <View className="gap-3">
      <Text tone="muted">{t('shell.welcome.description')}</Text>
      {zone ? (
        <View className="flex-row flex-wrap gap-2">
          {zone.isSample ? (
            <Pill fill="accent" label={t('common.sample')} />
          ) : (
            <Pill fill="secondary" label={zone.name} />
          )}
          <Pill
            fill="secondary"
            label={
              zone.flatFareCents > 0
                ? t('shell.welcome.fare', { fare: format.money(zone.flatFareCents) })
                : t('shell.welcome.free')
            }
          />
        </View>
      ) : null}
    </View>
  );
}

function Actions(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { wasExpired, wasDeleted } = useSession();
  const { signIn, isReady, isPending, hasFailed } = useSignIn();
  const language = useSettings((settings) => settings.language);
  const update = useSettings((settings) => settings.update);
  const otherLanguage = language === 'en' ? 'es' : 'en';
  return (
    <View className="gap-3">
      {wasDeleted ? <Banner kind="success" message={t('account.deletion.done')} /> : null}
      {hasFailed ? <Banner kind="danger" message={t('shell.welcome.failed')} /> : null}
      {wasExpired && !hasFailed ? <Banner message={t('common.errors.unauthorised')} /> : null}
      <Button
        label={t('shell.welcome.signIn')}
        onPress={signIn}
        isLoading={isPending}
        isDisabled={!isReady}
      />
      <Button
        variant="secondary"
        size="small"
        icon={Languages}
        label={t('shell.languageName', { lng: otherLanguage })}
        language={otherLanguage}
        onPress={() => update({ language: otherLanguage })}
      />
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="quiet"
          label={t('shell.terms.title')}
          onPress={() => router.push('/terms')}
        />
        <Button
          variant="quiet"
          label={t('shell.welcome.display')}
          onPress={() => router.push('/display')}
        />
      </View>
    </View>
  );
}
