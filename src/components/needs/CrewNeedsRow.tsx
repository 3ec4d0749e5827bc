import {useCrewNeedsQuery, useSendNeeds} from '../../hooks/needs/useAppliedNeeds';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import NeedsRow from './NeedsRow';

interface Props {
    crewId: string;
}

export default function CrewNeedsRow({crewId}: Props) {
    const query = useCrewNeedsQuery(crewId);
    const sending = useSendNeeds('setCrewNeeds', crewId);
    return (
        <SectionState query={query} skeleton={<SkeletonRows count={1} />}>
            {({applied}) => <NeedsRow applied={applied} {...sending} />}
        </SectionState>
    );
}
