export const settings = {
  yields: 'Yield thresholds',
  scaleLabels: 'Scale labels',
  backups: 'Backups',
  language: 'Language',
  deleteAccount: 'Delete account',
  business: 'Name and time zone',
  timeZoneHint: 'Days follow a new time zone from tomorrow.',
};

export const branches = {
  title: 'Branches',
  add: 'Add branch',
  edit: 'Edit branch',
  inUse: 'In use',
  active: 'You are here',
  nameTaken: 'A branch with this name already exists.',
  archiveHint: 'Nobody can work in an archived branch. Its records and stock are kept, so transfer the stock first.',
  lastBranch: 'This is your only branch in use, so it cannot be archived.',
  openShift: 'To archive this branch, first close its open shifts.',
};

export const team = {
  title: 'Team',
  empty: 'No cashiers yet. Tap + to invite one by e-mail address.',
  invite: 'Invite cashier',
  change: 'Change cashier',
  bringBack: 'Bring back',
  remove: 'Remove from team',
  removeQuestion:
    'Remove {{email}}? They are signed out, and anything their phone has not sent comes to you to review.',
  emailHint: 'Tell them to sign in to the app with this address.',
  alreadyIn: 'This address is already in the team.',
  statuses: { invited: 'Invited', active: 'Active', removed: 'Removed' },
  leftOpen: 'This stays open until you count and close it:',
  openShift: 'The shift of {{person}} in {{branch}}, open since {{time}}',
};

export const thresholds = {
  title: 'Thresholds',
  maxDiscountPct: { label: "Cashier's maximum discount", hint: 'A price further below the list price is refused.' },
  cashStepMinor: { label: 'Round cash to', hint: 'The smallest coin that you take.' },
  dayStartHour: {
    label: 'Hour that the day starts',
    hint: '0 to 23. With 4, a sale at 01:00 counts for the day before.',
  },
  cashVarianceMinor: { label: 'Allowed cash variance', hint: 'More than this needs a note and raises an alert.' },
  maxVoidsPerShift: { label: 'Voids allowed in a shift', hint: 'More than this raises an alert.' },
  blindCount: { label: 'Blind count', hint: 'A cashier sees the expected cash only after counting the drawer.' },
  minYieldPct: {
    label: 'Minimum yield',
    hint: 'A batch below this raises an alert, unless its animal has a figure of its own.',
  },
  wasteAlertPct: {
    label: 'Maximum waste',
    hint: 'Of the weight that came in over 7 days. More than this raises an alert.',
  },
  doubtfulStep:
    'With cash rounded to {{step}}, a bill of {{bill}} is paid as {{paid}}. Is {{step}} really your smallest coin?',
  newDayStart:
    "From tomorrow, each day starts at {{time}}, and anything sold earlier counts for the day before. Today's takings stay today's.",
  fromTomorrow: 'Change it from tomorrow',
};
