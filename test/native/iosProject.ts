import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {LINK_SCHEME, SIGN_IN} from '@sevenish/contract';
import {globSync} from 'glob';
import {parse} from 'plist';
import xcode from 'xcode';
import {FONTS} from '../../src/styles/tokens';
import {APP_ID, assertNone, readJson, readText, readXml} from './project';

const SOURCES = 'ios/Sevenish';
const ICON_FONTS = 'node_modules/@react-native-vector-icons/*/fonts/*.ttf';

const unquoted = (text: string) => text.replaceAll('"', '');
const fileNames = (pattern: string) => globSync(pattern).map(path => basename(path));

function readXcodeProject() {
    const {objects} = xcode.project('ios/Sevenish.xcodeproj/project.pbxproj').parseSync().hash.project;
    const all = (kind: string): any[] => Object.values(objects[kind]).filter(entry => typeof entry === 'object');
    const builtIn = (phase: string) =>
        all(phase)
            .flatMap(({files}) => files)
            .map(({value}) => basename(unquoted(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path)));
    return {
        paths: all('PBXFileReference')
            .filter(({sourceTree}) => unquoted(sourceTree) === '<group>')
            .map(({path}) => unquoted(path)),
        compiled: builtIn('PBXSourcesBuildPhase'),
        resources: builtIn('PBXResourcesBuildPhase'),
        appSettings: all('XCBuildConfiguration')
            .map(({buildSettings}) => buildSettings)
            .filter(({PRODUCT_NAME}) => PRODUCT_NAME),
    };
}

function checkFiles({paths, compiled, resources, appSettings}: ReturnType<typeof readXcodeProject>): void {
    const named = [
        // CocoaPods writes the others.
        ...paths.filter(path => !path.endsWith('.xcconfig')),
        ...appSettings.flatMap(settings => [settings.INFOPLIST_FILE, settings.SWIFT_OBJC_BRIDGING_HEADER]),
    ].map(path => join('ios', unquoted(path)));
    const pictures = globSync(`${SOURCES}/Images.xcassets/**/Contents.json`).flatMap(entry =>
        (readJson(entry).images ?? []).map(({filename}) => join(dirname(entry), filename)),
    );
    const [launch] = readXml(`${SOURCES}/LaunchScreen.storyboard`).document[0].resources;
    const launchAssets = [`${launch.image[0].name}.imageset`, `${launch.namedColor[0].name}.colorset`].map(
        name => `${SOURCES}/Images.xcassets/${name}`,
    );
    assertNone(
        [...named, ...pictures, ...launchAssets].filter(path => !existsSync(path)),
        'Named but missing',
    );
    assertNone(
        fileNames(`${SOURCES}/*.{swift,storyboard,xcassets,xcprivacy}`).filter(
            name => ![...compiled, ...resources].includes(name),
        ),
        'In no build phase',
    );
}

export function checkIosProject(): string[] {
    const project = readXcodeProject();
    checkFiles(project);
    readXml('ios/Sevenish.xcodeproj/xcshareddata/xcschemes/Sevenish.xcscheme');
    assert.deepEqual(
        project.appSettings.map(settings => settings.PRODUCT_BUNDLE_IDENTIFIER),
        [APP_ID, APP_ID],
    );

    const info: any = parse(readText(`${SOURCES}/Info.plist`));
    const textFonts = Object.values(FONTS).map(family => `${family}.ttf`);
    assert.deepEqual(info.UIAppFonts, [...textFonts, ...fileNames(ICON_FONTS)]);
    assertNone(
        textFonts.filter(font => !project.resources.includes(font)),
        'Fonts that are not copied',
    );
    assert.deepEqual(
        info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes),
        [LINK_SCHEME, SIGN_IN.redirectUri.split(':')[0]],
    );
    assert.equal(info.NSAppTransportSecurity, undefined, 'Only a debug build may allow plain HTTP');
    const purposes = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
    assertNone(
        purposes.filter(key => !info[key]),
        'Permissions without a purpose',
    );

    const privacy: any = parse(readText(`${SOURCES}/PrivacyInfo.xcprivacy`));
    assert.equal(privacy.NSPrivacyTracking, false);
    return [`Asks for: ${purposes.map(key => key.replace(/^NS|UsageDescription$/g, '')).join(', ')}`];
}
