import {globSync} from 'glob';
import {assertNone, readText} from './project';

/** Native code that a library would bring along, by the text that declares it. The app's build excludes some. */
const UNWANTED = [
    {name: 'TAndroidLame (GPL)', declaredAs: /androidlame/i},
    {name: 'JLayer (LGPL)', declaredAs: /javazoom/},
    {name: 'AspectJ (EPL)', declaredAs: /org\.mp4parser:|org\.aspectj/, group: 'org.aspectj'},
    {name: "Google Play's install referrer", declaredAs: /installreferrer:/, group: 'com.android.installreferrer'},
];

/** Settings with which react-native-video and react-native-device-info link advertising or device-id libraries. */
const TRACKER_SWITCHES =
    /RNVideoUseGoogleIMA|useExoplayerIMA|firebase(Bom|Iid)Version|googlePlayServicesIidVersion|playServicesAppSetVersion/g;

const LIBRARY_FILES = [
    'node_modules/{*,@*/*}/android/build.gradle{,.kts}',
    'node_modules/react-native-compressor/android/src/**/*.kt',
];

export function checkUnwanted(): string[] {
    const ourBuild = globSync(['android/{.,app}/*.{gradle,properties}', 'ios/Podfile']).map(readText).join('\n');
    const excluded: string[] = ourBuild.match(/(?<=^ *exclude group: ")[^"]+/gm) ?? [];
    const notExcluded = UNWANTED.filter(({group}) => !group || !excluded.includes(group));
    assertNone(
        globSync(LIBRARY_FILES).flatMap(path =>
            notExcluded.filter(({declaredAs}) => declaredAs.test(readText(path))).map(({name}) => `${name} in ${path}`),
        ),
        'Must not be linked',
    );
    assertNone(ourBuild.match(TRACKER_SWITCHES) ?? [], 'Settings that link a tracker');
    return [`Left out: ${UNWANTED.map(({name}) => name).join(', ')}`];
}
