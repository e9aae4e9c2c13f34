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
  address: 'Address',
  addressHint: 'Printed on receipts, with the phone number.',
};

export const team = {
  title: 'Team',
  empty: 'Nobody else yet. Tap + to add a cashier or a manager.',
  invite: 'Add to team',
  change: 'Change member',
  bringBack: 'Bring back',
  remove: 'Remove from team',
  removeQuestion: 'Remove {{name}}? They are signed out, and anything their phone has not sent comes to you to review.',
  emailHint: 'They sign in with this address. Leave it empty to show them a joining code instead.',
  alreadyIn: 'This address is already in the team.',
  statuses: { invited: 'Invited', active: 'Active', removed: 'Removed' },
  leftOpen: 'This stays open until you count and close it:',
  openShift: 'The shift of {{person}} in {{branch}}, open since {{time}}',
  nameHint: 'Shown on shifts, alerts and receipts.',
  nameTaken: 'Someone in the team has this name. Add a surname.',
  role: 'Role',
  roleHints: {
    cashier: 'Sells and runs their own shift.',
    manager:
      'Also records slaughter, deliveries, counts and transfers, sees costs and approves discounts. Sees no profit.',
  },
  showCode: 'Show a joining code',
  codeHint:
    '{{name}} taps "I have a joining code" on the sign-in screen and types this. It works once, until {{time}}.',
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
  shortageAlertPct: {
    label: 'Largest shortage in a count',
    hint: 'Of a product’s stock in the books. More than this raises an alert.',
  },
};

export const people = {
  who: 'Who is working?',
  switch: 'Switch person',
  add: 'Add a person',
  unnamed: 'New person',
  someoneElse: 'Someone else',
  forgot: 'I forgot my PIN',
  addingHint: 'Sign in, then choose a PIN. Anything you saved on this phone before is still here.',
  enterPin: '{{name}}, type your PIN',
  wrongPin: 'Wrong PIN. Try again.',
  wait: 'Too many wrong tries. Wait {{time}}.',
  digitsTyped: 'Digits typed: {{digits}}',
  yourPin: 'Your PIN',
  pinWhy: 'On a shared phone, each person opens their own screens with a PIN.',
  choosePin: 'Choose 4 digits',
  repeatPin: 'Type them again',
  pinsDiffer: 'The two were not the same. Start again.',
  changePin: 'Change my PIN',
  intro: 'Several people can stay signed in here, and switch by PIN, also without a connection.',
  signedIn: 'Signed in',
  approves: 'Approves sales',
  addApprover: 'Add someone who approves',
  approverIntro:
    'Hand the phone to the owner or a manager. They sign in once and choose a PIN. The phone keeps only a key for approving, and none of their books.',
  approverPin: '{{name}} approves sales on this phone with this PIN.',
  withdraw: 'Withdraw my approval keys',
  withdrawQuestion:
    'Do this if a phone is lost or your PIN is known. No phone can then approve in your name until you set it up again.',
};
