import * as alerts from './alerts';
import * as common from './common';
import * as failures from './failures';
import * as firstDay from './firstDay';
import * as inventory from './inventory';
import * as parties from './parties';
import * as photos from './photos';
import * as reports from './reports';
import * as queue from './queue';
import * as safety from './safety';
import * as settings from './settings';
import * as sales from './sales';
import * as shell from './shell';
import * as slaughter from './slaughter';
import * as shifts from './shifts';

export const ar = {
  ...alerts,
  ...common,
  ...failures,
  ...firstDay,
  ...inventory,
  ...parties,
  ...photos,
  ...reports,
  ...queue,
  ...safety,
  ...settings,
  ...sales,
  ...shell,
  ...slaughter,
  ...shifts,
};
