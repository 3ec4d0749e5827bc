import type {ImageRequireSource} from 'react-native';
import accountCircleOutline from '../../../assets/icons/account-circle-outline.png';
import accountMultipleOutline from '../../../assets/icons/account-multiple-outline.png';
import accountPlusOutline from '../../../assets/icons/account-plus-outline.png';
import bellBadge from '../../../assets/icons/bell-badge.png';
import bellOutline from '../../../assets/icons/bell-outline.png';
import calendarMonthOutline from '../../../assets/icons/calendar-month-outline.png';
import calendarStar from '../../../assets/icons/calendar-star.png';
import dotsHorizontal from '../../../assets/icons/dots-horizontal.png';
import exportVariant from '../../../assets/icons/export-variant.png';
import linkVariant from '../../../assets/icons/link-variant.png';
import mapSearchOutline from '../../../assets/icons/map-search-outline.png';
import type {BarIcon} from '../../definitions/Navigator';

export const BAR_ICONS: Record<BarIcon, ImageRequireSource> = {
    'account-circle-outline': accountCircleOutline,
    'account-multiple-outline': accountMultipleOutline,
    'account-plus-outline': accountPlusOutline,
    'bell-badge': bellBadge,
    'bell-outline': bellOutline,
    'calendar-month-outline': calendarMonthOutline,
    'calendar-star': calendarStar,
    'dots-horizontal': dotsHorizontal,
    'export-variant': exportVariant,
    'link-variant': linkVariant,
    'map-search-outline': mapSearchOutline,
};
