import * as common from './common';
import * as failures from './failures';
import * as parties from './parties';
import * as photos from './photos';
import * as shell from './shell';
import * as shifts from './shifts';

export const en = {
  ...common,
  ...failures,
  ...parties,
  ...photos,
  ...shell,
  ...shifts,
};
