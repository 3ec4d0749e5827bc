import {useState} from 'react';
import type {PartOfTownChoice} from '../../hooks/suggestions/usePartOfTown';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import PartOfTownPicker from './PartOfTownPicker';

interface Props {
    where: PartOfTownChoice;
}

export default function PartOfTownRow({where: {chosen, offered, pick}}: Props) {
    const [picking, setPicking] = useState(false);
    return (
        chosen && (
            <>
                <MenuRow
                    icon="map-marker-radius-outline"
                    title={chosen.title}
                    value="Change"
                    onPress={() => setPicking(true)}
                />
                <Sheet visible={picking} title="Which part of town?" onClose={() => setPicking(false)}>
                    <PartOfTownPicker
                        chosen={chosen}
                        offered={offered}
                        onPick={part => {
                            pick(part);
                            setPicking(false);
                        }}
                    />
                </Sheet>
            </>
        )
    );
}
