import {readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {parse as parsePlist} from 'plist';
import xcode from 'xcode';

export const {manifest} = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => ['category', 'data'].includes(name),
}).parse(readFileSync('android/app/src/main/AndroidManifest.xml'));

export const infoPlist = parsePlist(
  readFileSync('ios/Switchback/Info.plist', 'utf8'),
);

export const xcodeProject = xcode
  .project('ios/Switchback.xcodeproj/project.pbxproj')
  .parseSync();
