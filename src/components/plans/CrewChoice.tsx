import {PLAN_LIMITS} from '@sevenish/contract';
import {compact, difference, union} from 'es-toolkit';
import {useController, type Control} from 'react-hook-form';
import {crewmatesOf} from '../../entities/crews';
import type {PlanForm} from '../../entities/planForm';
import {useWholeList} from '../../hooks/api/useWholeList';
import {useOnlyOffered} from '../../hooks/plans/useOnlyOffered';
import {useAccount} from '../../hooks/session/useAccount';
import ChipGroup from '../ChipGroup';
import Field from '../form/Field';

interface Props {
    control: Control<PlanForm>;
}

/** Tapping a crew makes this the crew's plan, and ticks its members. */
export default function CrewChoice({control}: Props) {
    const myId = useAccount().id;
    const crews = useWholeList('listCrews').data;
    const chosen = useController({control, name: 'crewId'}).field;
    const friends = useController({control, name: 'friendIds'}).field;
    const chosenIds = compact([chosen.value]);
    useOnlyOffered(crews, chosenIds, () => chosen.onChange(null));
    if (!crews?.length) {
        return null;
    }

    const idsIn = (crewId: string | null) =>
        crews.flatMap(crew => (crew.id === crewId ? crewmatesOf(crew, myId) : [])).map(({id}) => id);

    function choose(crewId: string | null) {
        const others = difference(friends.value ?? [], idsIn(chosen.value));
        chosen.onChange(crewId);
        friends.onChange(union(idsIn(crewId), others).slice(0, PLAN_LIMITS.friends));
    }

    return (
        <Field label="Crew">
            <ChipGroup
                label="Crew"
                role="checkbox"
                options={crews.map(({id, name}) => ({value: id, title: name}))}
                selected={chosenIds}
                onPress={crewId => choose(crewId === chosen.value ? null : crewId)}
            />
        </Field>
    );
}
