import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import difference from 'lodash/difference';
import {SERVICE_CALLBACK_URL} from '../../contract/services';
import {manifest} from './projects';

const SOURCE_DIRECTORY = 'android/app/src/main';

const filePaths = readdirSync(SOURCE_DIRECTORY, {recursive: true});
const xmlPaths = filePaths.filter(filePath => filePath.endsWith('.xml'));

function readSource(filePath) {
  return readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8');
}

function listMatches(filePath, pattern) {
  return Array.from(readSource(filePath).matchAll(pattern), match => match[1]);
}

function listIntentData(action, category = 'DEFAULT') {
  return manifest.application.activity['intent-filter']
    .filter(filter => filter.action['android:name'].endsWith(action))
    .filter(filter =>
      filter.category.some(entry => entry['android:name'].endsWith(category)),
    )
    .flatMap(filter => filter.data);
}

it.each(xmlPaths)('has well-formed XML in %s', filePath => {
  expect(XMLValidator.validate(readSource(filePath))).toBe(true);
});

it('defines every resource that it references', () => {
  const fileNames = filePaths.map(filePath => path.parse(filePath).name);
  const valueNames = xmlPaths.flatMap(filePath =>
    listMatches(filePath, / name="(\w+)"/g),
  );
  const references = xmlPaths.flatMap(filePath =>
    listMatches(filePath, /@(?:color|drawable|mipmap|string|style)\/(\w+)/g),
  );
  // AppCompat defines those that start with abc_.
  const ownReferences = references.filter(name => !name.startsWith('abc_'));

  expect(difference(ownReferences, fileNames, valueNames)).toEqual([]);
});

it.each([
  manifest.application['android:name'],
  manifest.application.activity['android:name'],
])('has the source of the class %s', className => {
  const sourcePath = `java/com/switchback/app/${className.slice(1)}.kt`;

  expect(existsSync(path.join(SOURCE_DIRECTORY, sourcePath))).toBe(true);
});

it.each(['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'])(
  "removes RxAndroidBle's duplicate of %s",
  name => {
    expect(manifest['uses-permission-sdk-23']).toContainEqual({
      'android:name': `android.permission.${name}`,
      'tools:node': 'remove',
    });
  },
);

it('passes the Maps key to the SDK', () => {
  expect(manifest.application['meta-data']).toEqual({
    'android:name': 'com.google.android.geo.API_KEY',
    'android:value': '${googleMapsApiKey}',
  });
});

it('opens the service callback from a browser', () => {
  expect(listIntentData('VIEW', 'BROWSABLE')).toEqual([
    {'android:scheme': SERVICE_CALLBACK_URL.split(':')[0]},
  ]);
});

describe.each(['VIEW', 'SEND'])('a %s intent', action => {
  it.each([
    'application/gpx+xml',
    'application/vnd.ant.fit',
    'application/octet-stream',
  ])('can carry a file of type %s', mimeType => {
    expect(listIntentData(action)).toContainEqual({
      'android:mimeType': mimeType,
    });
  });
});
