import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { name as appName } from '../app.json';
import { dependencies } from '../package.json';
import { developmentSources, missingBuiltIns } from '../scripts/bundle-contents.mts';

const at = (...parts) => path.resolve(import.meta.dirname, '..', ...parts);
const read = (...parts) => readFileSync(at(...parts), 'utf8');
const filesIn = (folder, names) => readdirSync(at(folder), { recursive: true }).filter((file) => names.test(file));
const captures = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);
const missing = (folder, files) => files.filter((file) => !existsSync(at(folder, file)));

const IOS = 'ios/MistakeNotebook';
const ANDROID = 'android/app/src/main';

test('every library with native code is linked on both platforms', () => {
  const cli = at('../../node_modules/react-native/cli.js');
  const config = JSON.parse(execFileSync(process.execPath, [cli, 'config'], { cwd: at(), encoding: 'utf8' }));
  const native = Object.keys(dependencies).filter((name) => existsSync(at('../../node_modules', name, 'android')));
  const linked = native.filter(
    (name) => config.dependencies[name]?.platforms.ios && config.dependencies[name].platforms.android,
  );
  expect(native).toContain('react-native-vision-camera');
  expect(linked).toEqual(native);
  expect(config.project.android).toMatchObject({ packageName: 'app.mistakenotebook', mainActivity: '.MainActivity' });
  expect(config.project.ios.sourceDir).toBe(at('ios'));
});

test('both projects start the registered component, and their debug builds an entry point that exists', () => {
  for (const folder of [IOS, ANDROID]) {
    const source = filesIn(folder, /\.(swift|kt)$/)
      .map((file) => read(folder, file))
      .join('');
    expect(captures(source, /(?:withModuleName:|getMainComponentName.*=) "(\w+)"/g)).toEqual([appName]);
    const [entry] = captures(source, /(?:forBundleRoot:|jsMainModulePath =) "(.+?)"/g);
    expect(read(`${entry}.ts`)).toContain('registerComponent');
  }
});

test("the release check finds the project's development files, wherever the repository lies", () => {
  const root = '/home/dev/notebook';
  const strays = ['apps/mobile/dev/local-purchases.ts', 'packages/domain/test/pages.ts', 'training/synth/page.ts'];
  const fine = ['apps/mobile/src/ports/device.ts', 'node_modules/library/dev/index.js'];
  expect(
    developmentSources(
      [...fine, ...strays].map((file) => `${root}/${file}`),
      root,
    ),
  ).toEqual(strays);
});

test("the release check finds built-ins that phones lack, in the project's code but not in its comments", () => {
  const sources = ['/app/list.ts', '/app/client.ts', '/node_modules/library/index.js'];
  const sourcesContent = ['questions.toSorted()', '  // Hermes has no AbortSignal.timeout.', 'structuredClone(x)'];
  expect(missingBuiltIns({ sources, sourcesContent })).toEqual(['/app/list.ts: .toSorted(']);
});

describe('the Android project', () => {
  test('every path that Gradle takes into node_modules exists', () => {
    const pathsIn = (file) => captures(read(file), /["']([./]+node_modules.*?)["']/g);
    expect(pathsIn('android/settings.gradle')).toHaveLength(2);
    expect(missing('android', pathsIn('android/settings.gradle'))).toEqual([]);
    expect(pathsIn('android/app/build.gradle')).toHaveLength(5);
    expect(missing('android/app', pathsIn('android/app/build.gradle'))).toEqual([]);
  });

  test("its refusal of backups overrides a library's wish for them", () => {
    expect(read(ANDROID, 'AndroidManifest.xml')).toMatch(/allowBackup="false"[^>]*tools:replace="[^"]*allowBackup/);
  });

  test('its XML is well formed and names only resources that it has', () => {
    const defined = [];
    const used = [];
    for (const file of filesIn(ANDROID, /\.xml$/)) {
      const xml = read(ANDROID, file);
      expect(XMLValidator.validate(xml), file).toBe(true);
      defined.push(file.replace(/^res\/([a-z]+).*\/(\w+)\.xml$/, '$1/$2'));
      defined.push(...Array.from(xml.matchAll(/<(\w+) name="(\w+)"/g), ([, kind, name]) => `${kind}/${name}`));
      // Names that start with abc_ are AppCompat's.
      used.push(...captures(xml, /[">]@(\w+\/(?!abc_)\w+)/g));
    }
    expect(used).toContain('mipmap/ic_launcher');
    expect(used.filter((resource) => !defined.includes(resource))).toEqual([]);
  });
});

describe('the iOS project', () => {
  const { objects } = parseXcodeProject(read(`${IOS}.xcodeproj/project.pbxproj`));
  const ofKind = (isa) => Object.values(objects).filter((object) => object.isa === isa);
  const builtIn = (phase) => ofKind(phase)[0].files.map((id) => objects[objects[id].fileRef].name);

  test('it refers only to objects and files that exist', () => {
    expect(captures(JSON.stringify(objects), /"([0-9A-F]{24})"/g).filter((id) => !objects[id])).toEqual([]);
    const files = ofKind('PBXFileReference').filter(
      (file) => file.sourceTree === '<group>' && !file.path.includes('Pods-'),
    );
    const named = ofKind('XCBuildConfiguration').flatMap(({ buildSettings }) => [
      buildSettings.INFOPLIST_FILE ?? [],
      buildSettings.CODE_SIGN_ENTITLEMENTS ?? [],
    ]);
    expect(missing('ios', [...files.map((file) => file.path), ...named.flat()])).toEqual([]);
  });

  test('it builds every Swift file, and carries its pictures, texts and privacy manifest', () => {
    expect(builtIn('PBXSourcesBuildPhase').sort()).toEqual(filesIn(IOS, /\.swift$/).sort());
    expect(builtIn('PBXResourcesBuildPhase').sort()).toEqual([
      'Images.xcassets',
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]);
  });

  test('its name and permission texts are given in English and Chinese', () => {
    const shown = Object.keys(parsePlist(read(IOS, 'Info.plist'))).filter((key) =>
      /(UsageDescription|DisplayName)$/.test(key),
    );
    expect(shown).toContain('NSCameraUsageDescription');
    expect(captures(read(IOS, 'en.lproj/InfoPlist.strings'), /^"(\w+)" = "[^"]+";$/gm)).toEqual(shown);
    expect(captures(read(IOS, 'zh-Hans.lproj/InfoPlist.strings'), /^"(\w+)" = "\p{sc=Han}[^"]+";$/gmu)).toEqual(shown);
  });

  test('it gives a purpose for each capture device that the camera library can ask for', () => {
    const library = '../../node_modules/react-native-vision-camera/ios';
    const source = filesIn(library, /\.swift$/).map((file) => read(library, file));
    const keys = { video: 'NSCameraUsageDescription', audio: 'NSMicrophoneUsageDescription' };
    const needed = captures(source.join(''), /requestAccess\(for: \.(\w+)/g).map((device) => keys[device]);
    expect(needed).toContain(keys.video);
    expect(Object.keys(parsePlist(read(IOS, 'Info.plist')))).toEqual(expect.arrayContaining(needed));
  });

  test('it may sign in with Apple, and declares no tracking', () => {
    expect(parsePlist(read(IOS, 'MistakeNotebook.entitlements'))['com.apple.developer.applesignin']).toEqual([
      'Default',
    ]);
    expect(parsePlist(read(IOS, 'PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
  });

  test("its catalogue's pictures exist, and the icon is as the App Store wants it", async () => {
    for (const file of filesIn(IOS, /(image|appicon)set\/Contents\.json$/)) {
      const pictures = JSON.parse(read(IOS, file)).images.map((image) => image.filename);
      expect(missing(path.join(IOS, file, '..'), pictures)).toEqual([]);
    }
    const icon = await sharp(at(IOS, 'Images.xcassets/AppIcon.appiconset/icon.png')).metadata();
    expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});
