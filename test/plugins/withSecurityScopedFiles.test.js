import { execFileSync } from 'node:child_process';
import appConfig from '../../app.json';
import withSecurityScopedFiles from '../../plugins/withSecurityScopedFiles';

// The file that `expo prebuild` starts from.
const TEMPLATE_SOURCE = execFileSync(
  'tar',
  ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

async function applyPlugin(contents) {
  const config = withSecurityScopedFiles({ name: 'Ridgewing', slug: 'ridgewing' });
  const modConfig = { ...config, modRequest: {}, modResults: { contents } };
  return (await config.mods.ios.appDelegate(modConfig)).modResults.contents;
}

test('is listed in app.json', () => {
  expect(appConfig.expo.plugins).toContain('./plugins/withSecurityScopedFiles');
});

test('opens the scope of the launch URL before React Native starts', async () => {
  expect(await applyPlugin(TEMPLATE_SOURCE)).toMatch(
    /Bool \{\s+_ = \(launchOptions\?\[\.url\] as\? URL\)\?\.startAccessingSecurityScopedResource\(\)\s+let delegate/,
  );
});

test('opens the scope of a URL before Linking receives it', async () => {
  expect(await applyPlugin(TEMPLATE_SOURCE)).toMatch(
    /_ = url\.startAccessingSecurityScopedResource\(\)\s+return .+RCTLinkingManager/,
  );
});

test('changes nothing on a second prebuild', async () => {
  const source = await applyPlugin(TEMPLATE_SOURCE);

  expect(await applyPlugin(source)).toBe(source);
});

test('fails the build if the app delegate has another form', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow('has no method');
});
