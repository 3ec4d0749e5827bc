import {useController, useWatch, type Control} from 'react-hook-form';
import type {PlanForm} from '../../entities/planForm';
import {useCrewNeeds} from '../../hooks/needs/useAppliedNeeds';
import type {GroupSuggestions} from '../../hooks/plans/useOfferedPlaces';
import NeedsRow from '../needs/NeedsRow';
import Notice from '../Notice';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import PartOfTownRow from '../suggestions/PartOfTownRow';

interface Props {
    control: Control<PlanForm>;
    suggestions: GroupSuggestions;
}

/** The needs and the part of town for a new plan's suggestions, with their loading and empty states. */
export default function SuggestionControls({control, suggestions}: Props) {
    const needs = useController({control, name: 'needs'}).field;
    const inCrew = useCrewNeeds(useWatch({control, name: 'crewId'}) ?? undefined);
    return (
        <>
            <NeedsRow applied={needs.value ?? inCrew} onChange={needs.onChange} />
            <PartOfTownRow where={suggestions.where} />
            {suggestions.where.chosen && (
                <SectionState query={suggestions} skeleton={<SkeletonRows count={3} leading="avatar" />}>
                    {({length}) =>
                        length === 0 && (
                            <Notice message="There’s nothing to suggest here at that time. Try another time or part of town." />
                        )
                    }
                </SectionState>
            )}
        </>
    );
}
