import type { Language } from '@rideshare/rules';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list';
import { RadioGroup, type RadioGroupProps, type RadioOption } from '@/components/ui/radio-group';
import { Screen } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';
import { ToggleRow } from '@/components/ui/toggle-row';
import { TEXT_SCALES, THEME_CHOICES, useSettings } from '@/lib/settings-store';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGE_OPTIONS: RadioOption<Language>[] = [
  { value: 'en', label: 'English', language: 'en' },
  { value: 'es', label: 'Español', language: 'es' },
];

function Choice<Value extends string | number>(props: RadioGroupProps<Value>): ReactElement {
  return (
    <View className="gap-3">
      <Heading variant="large">{props.label}</Heading>
      <RadioGroup {...props} />
    </View>
  );
}

export function DisplayScreen(): ReactElement {
  const { t } = useTranslation();
  const { language, theme, textScale, hideMaps, update } = useSettings();

  return (
    <Screen title={t('account.display.title')}>
      <Choice
        label={t('account.display.language')}
        layout="chips"
        value={language}
        onChange={(value) => update({ language: value })}
        options={LANGUAGE_OPTIONS}
      />
      <Choice
        label={t('account.display.textSize')}
        layout="chips"
        value={textScale}
        onChange={(value) => update({ textScale: value })}
        options={TEXT_SCALES.map((value) => ({ value, label: `${value * 100}%` }))}
      />
      <Choice
        label={t('account.display.theme')}
        value={theme}
        onChange={(value) => update({ theme: value })}
        options={THEME_CHOICES.map((value) => ({
          value,
          label: t(`account.display.themes.${value}`),
        }))}
      />
      <ListGroup title={t('account.display.maps')}>
        <ToggleRow
          icon={MapIcon}
          label={t('account.display.hideMaps')}
          hint={t('account.display.hideMapsHint')}
          isOn={hideMaps}
          onChange={(isOn) => update({ hideMaps: isOn })}
        />
      </ListGroup>
    </Screen>
  );
}
