import {Dimensions} from 'react-native';
import {device} from './device';

// react-native-web knows no text size setting, so this scales the sizes in its style rules as the app declares them.
// Sizes given inline, as those of icons and initials are, stay as they do on a phone.
const {fontScale} = device.getState();

const {insertRule} = CSSStyleSheet.prototype;
CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaled = rule.replace(/(?<=(?:font-size|line-height):)[\d.]+(?=px)/g, size => `${Number(size) * fontScale}`);
    return insertRule.call(this, scaled, index);
};

const readDimensions = Dimensions.get;
Dimensions.get = part => Object.assign(readDimensions(part), {fontScale});

// As on Android, a new size starts the app again.
device.subscribe(state => state.fontScale !== fontScale && location.reload());
