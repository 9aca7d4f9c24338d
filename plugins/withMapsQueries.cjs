const { withAndroidManifest } = require('expo/config-plugins');

const viewIntent = (scheme) => ({
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': scheme } }],
});

/** Android hides from `canOpenURL` every app whose scheme is missing from the manifest's queries. */
module.exports = (config, schemes) =>
  withAndroidManifest(config, (mod) => {
    const queries = (mod.modResults.manifest.queries ??= [{}]);
    const intents = (queries[0].intent ??= []);
    const declared = intents.map((intent) => intent.data?.[0].$['android:scheme']);
    intents.push(...schemes.filter((scheme) => !declared.includes(scheme)).map(viewIntent));
    return mod;
  });
