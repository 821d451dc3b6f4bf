import { common } from './common';
import { start } from './start';
import { settings } from './settings';
import { call } from './call';
import { plans } from './plans';
import { location } from './location';
import { pocket } from './pocket';
import { camera } from './camera';
import { resorts } from './resorts';
import { powder } from './powder';
import { staff } from './staff';
import { direct } from './direct';

export const ja = { common, start, settings, call, plans, location, pocket, camera, resorts, powder, staff, direct };
