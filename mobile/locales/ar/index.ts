import * as common from './common';
import * as failures from './failures';
import * as parties from './parties';
import * as shell from './shell';

export const ar = {
  ...common,
  ...failures,
  ...parties,
  ...shell,
};
