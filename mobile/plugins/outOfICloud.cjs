const { withAppDelegate } = require('expo/config-plugins');

const BEFORE = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUDE = `var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

    `;

// The phone's copy of the books and its unsent photos are in Documents, which iOS would otherwise send to iCloud.
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (!contents.includes(BEFORE)) throw new Error('AppDelegate has changed: update plugins/outOfICloud.cjs');
    if (!contents.includes(EXCLUDE)) delegate.modResults.contents = contents.replace(BEFORE, EXCLUDE + BEFORE);
    return delegate;
  });
