import {useOpenAddress} from '../hooks/links/useOpenAddress';
import MenuRow from './MenuRow';
import type {RowProps} from './Row';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
    address: string;
}

/** A row that leads out of the app. */
export default function LinkRow({address, ...row}: Props) {
    const openAddress = useOpenAddress();
    return <MenuRow {...row} accessory="open-in-new" onPress={() => openAddress(address)} />;
}
