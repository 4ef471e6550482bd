import type { en } from '../en';
import { account } from './account';
import { booking } from './booking';
import { common } from './common';
import { map } from './map';
import { notices } from './notices';
import { shell } from './shell';
import { trips } from './trips';

export const es: typeof en = { account, booking, common, map, notices, shell, trips };
