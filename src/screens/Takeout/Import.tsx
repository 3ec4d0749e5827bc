import {useState} from 'react';
import ChooseSource from '../../components/takeout/ChooseSource';
import ImportSteps from '../../components/takeout/ImportSteps';
import PasteForm from '../../components/takeout/PasteForm';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {Takeout} from '../../entities/takeout';

export const options: ScreenOptions = {topBar: {title: 'Import places'}};

export default function Import() {
    const [takeout, setTakeout] = useState<Takeout>();
    const [pasting, setPasting] = useState(false);
    if (takeout) {
        return <ImportSteps takeout={takeout} />;
    }
    return pasting ? (
        <PasteForm onRead={setTakeout} />
    ) : (
        <ChooseSource onRead={setTakeout} onPaste={() => setPasting(true)} />
    );
}
