import { call } from './call';
import { camera } from './camera';
import { common } from './common';
import { direct } from './direct';
import { location } from './location';
import { plans } from './plans';
import { pocket } from './pocket';
import { powder } from './powder';
import { resorts } from './resorts';
import { settings } from './settings';
import { staff } from './staff';
import { start } from './start';

export const en = { common, start, settings, call, plans, location, pocket, camera, resorts, powder, staff, direct };
