import {dirname, join} from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import app from '../../app.json';
import {version} from '../../package.json';
import {FONTS} from '../../src/constants/tokens';
import {exists, filesIn, read, ROOT, xmlElements} from './projectFiles';

const ASSETS = 'ios/Tapside/Images.xcassets';
const info = plist.parse(read('ios/Tapside/Info.plist'));
const project = xcode
  .project(join(ROOT, 'ios/Tapside.xcodeproj/project.pbxproj'))
  .parseSync();
const target = project.getFirstTarget().uuid;

/** The parser lists each object's comment beside it, as a string. */
const objectsOf = section => Object.values(section).filter(entry => entry.isa);

test('every file that the Xcode project names exists, apart from what CocoaPods makes', () => {
  const paths = objectsOf(project.pbxFileReferenceSection())
    .filter(
      file => file.sourceTree === '"<group>"' && !file.path.includes('Pods-'),
    )
    .map(file => `ios/${file.path.replaceAll('"', '')}`);

  expect(paths).toContain('ios/Tapside/AppDelegate.swift');
  expect(paths.filter(path => !exists(path))).toEqual([]);
});

test("the scheme names only the app's target", () => {
  const references = xmlElements(
    'ios/Tapside.xcodeproj/xcshareddata/xcschemes/Tapside.xcscheme',
    'BuildableReference',
  );

  expect(
    new Set(
      references.map(reference =>
        reference.getAttribute('BlueprintIdentifier'),
      ),
    ),
  ).toEqual(new Set([target]));
});

test("the app has Tapside's name, identifier, version and root", () => {
  const identity = {
    PRODUCT_BUNDLE_IDENTIFIER: 'app.tapside',
    MARKETING_VERSION: version,
    INFOPLIST_FILE: 'Tapside/Info.plist',
  };
  const settings = objectsOf(project.pbxXCBuildConfigurationSection())
    .map(configuration => configuration.buildSettings)
    .filter(({PRODUCT_NAME}) => PRODUCT_NAME === app.name);

  expect(settings).toMatchObject([identity, identity]);
  expect(info.CFBundleDisplayName).toBe(app.displayName);
  expect(read('ios/Tapside/AppDelegate.swift')).toContain(
    `withModuleName: "${app.name}"`,
  );
});

test('the fonts, images and privacy manifest are bundled', () => {
  const fonts = Object.values(FONTS).map(font => `${font}.ttf`);
  const bundled = project
    .pbxResourcesBuildPhaseObj(target)
    .files.map(
      ({value}) => project.pbxBuildFileSection()[value].fileRef_comment,
    );

  expect(info.UIAppFonts).toEqual(fonts);
  expect(bundled).toEqual(
    expect.arrayContaining([
      ...fonts,
      'Images.xcassets',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(plist.parse(read('ios/Tapside/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('what the launch screen and the asset catalogue name exists', () => {
  const {UIColorName, UIImageName} = info.UILaunchScreen;
  const images = filesIn(ASSETS, /(image|icon)set\/Contents\.json$/).flatMap(
    path =>
      JSON.parse(read(path)).images.map(image =>
        join(dirname(path), image.filename),
      ),
  );
  const named = [
    `${ASSETS}/${UIColorName}.colorset`,
    `${ASSETS}/${UIImageName}.imageset`,
    ...images,
  ];

  expect(images).not.toHaveLength(0);
  expect(named.filter(path => !exists(path))).toEqual([]);
});

test('the icon is an opaque square of 1024 pixels', async () => {
  const icon = sharp(join(ROOT, ASSETS, 'AppIcon.appiconset/icon.png'));

  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
