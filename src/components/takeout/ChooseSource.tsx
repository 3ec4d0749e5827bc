import {TAKEOUT_LIMITS, type Takeout} from '../../entities/takeout';
import {useOpenAddress} from '../../hooks/links/useOpenAddress';
import {useTakeoutFiles} from '../../hooks/takeout/useTakeoutFiles';
import Button from '../Button';
import FactList, {type Fact} from '../FactList';
import OfflineBanner from '../OfflineBanner';
import PageIntro from '../PageIntro';
import ScrollPage from '../ScrollPage';
import TextLink from '../TextLink';
import StepFooter from './StepFooter';

interface Props {
    onRead(takeout: Takeout): void;
    onPaste(): void;
}

const TAKEOUT_ADDRESS = 'https://takeout.google.com/';

const STEPS: Fact[] = [
    {
        icon: 'numeric-1-circle-outline',
        title: 'Select your places',
        detail: 'In Google Takeout, tap Deselect all, then tick “Maps (your places)” and “Saved”.',
    },
    {
        icon: 'numeric-2-circle-outline',
        title: 'Download the zip',
        detail: 'Create the export. Google e-mails you a link.',
    },
    {
        icon: 'numeric-3-circle-outline',
        title: 'Choose it here',
        detail: `The zip, up to ${TAKEOUT_LIMITS.fileMegabytes} MB, or its CSV and JSON files.`,
    },
];

export default function ChooseSource({onRead, onPaste}: Props) {
    const openAddress = useOpenAddress();
    const {choose, reading, failure} = useTakeoutFiles(onRead);
    return (
        <>
            <OfflineBanner message="Reconnect to look for your places." />
            <ScrollPage padded>
                <PageIntro
                    title="Import from Google Maps"
                    message="Bring your lists and notes. The file is read on this phone, and home addresses and dropped pins stay here."
                />
                <FactList facts={STEPS} />
                <Button
                    kind="tinted"
                    icon="open-in-new"
                    title="Open Google Takeout"
                    onPress={() => openAddress(TAKEOUT_ADDRESS)}
                />
            </ScrollPage>
            <StepFooter failure={failure}>
                <Button title="Choose files" busy={reading} onPress={choose} />
                <TextLink title="Paste names instead" onPress={onPaste} />
            </StepFooter>
        </>
    );
}
