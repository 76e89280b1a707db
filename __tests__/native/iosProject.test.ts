import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import trim from 'lodash/trim';
import {SERVICE_CALLBACK_URL} from '../../contract/services';
import {TYPOGRAPHY} from '../../src/theme/typography';
import {infoPlist, xcodeProject} from './projects';

const CATALOG_DIRECTORY = 'ios/Switchback/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const referencedPaths = Object.values(xcodeProject.pbxFileReferenceSection())
  .filter(({sourceTree}) => ['"<group>"', 'SOURCE_ROOT'].includes(sourceTree))
  .map(reference => trim(reference.path, '"'))
  // `pod install` generates these.
  .filter(filePath => !filePath.endsWith('.xcconfig'));

const fontFamilies = new Set(
  Object.values(TYPOGRAPHY).map(style => style.fontFamily),
);

it.each(referencedPaths)('has the referenced file %s', filePath => {
  expect(existsSync(path.join('ios', filePath))).toBe(true);
});

it.each(['Debug', 'Release'])('has the bridging header of %s', name => {
  const headerPath = xcodeProject.getBuildProperty(
    'SWIFT_OBJC_BRIDGING_HEADER',
    name,
  );

  expect(referencedPaths).toContain(trim(headerPath, '"'));
});

it.each([
  'fonts',
  'sounds',
  'Images.xcassets',
  'LaunchScreen.storyboard',
  'PrivacyInfo.xcprivacy',
])('copies %s into the app', name => {
  const {files} = xcodeProject.pbxResourcesBuildPhaseObj();

  expect(files.map(file => file.comment)).toContain(`${name} in Resources`);
});

it.each(['AppIcon.appiconset', 'Logo.imageset'])(
  'has every image of %s',
  name => {
    const directory = path.join(CATALOG_DIRECTORY, name);
    const {images} = JSON.parse(readFileSync(`${directory}/Contents.json`));

    expect(
      images.filter(({filename}) => !existsSync(`${directory}/${filename}`)),
    ).toEqual([]);
  },
);

it('has an icon without the alpha channel that the App Store rejects', () => {
  const png = readFileSync(
    `${CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  );

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

describe.each([...fontFamilies])('the font %s', fontFamily => {
  it('has a file of the same name', () => {
    expect(existsSync(`assets/fonts/${fontFamily}.ttf`)).toBe(true);
  });

  it('is registered', () => {
    expect(infoPlist.UIAppFonts).toContain(`fonts/${fontFamily}.ttf`);
  });
});

it.each([
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationTemporaryUsageDescriptionDictionary.recording',
  'NSLocationWhenInUseUsageDescription',
])('has the permission text %s', keyPath => {
  expect(infoPlist).toHaveProperty(
    keyPath,
    expect.stringContaining('Switchback'),
  );
});

it('adopts the scene life cycle', () => {
  const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;

  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
  ]);
});

it('opens the service callback', () => {
  expect(infoPlist.CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: [SERVICE_CALLBACK_URL.split(':')[0]]},
  ]);
});

it.each(['gpx', 'fit', 'zwo', 'erg', 'mrc'])('opens .%s files', extension => {
  const type = infoPlist.UTImportedTypeDeclarations.find(
    ({UTTypeTagSpecification: tags}) =>
      tags['public.filename-extension'].includes(extension),
  );

  expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(
    type.UTTypeIdentifier,
  );
});

it('receives a copy of an opened file, because the import moves it', () => {
  expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
});
