export const shifts = {
  noneOpen: 'Open a shift to start',
  openIntro: 'Every sale belongs to a shift. Count the cash that is in the drawer now.',
  float: 'Opening float',
  useLastCount: 'Use the last count: {{amount}}',
  open: 'Open shift',
};
