import {useApiQuery} from '../../hooks/api/useApiQuery';
import LinkRow from '../LinkRow';
import MenuRow from '../MenuRow';
import SkeletonRows from '../SkeletonRows';

export default function ContactRow() {
    const service = useApiQuery('describeService');
    if (service.data) {
        const {name, email} = service.data.operator;
        return <LinkRow icon="email-outline" title={`Contact ${name}`} subtitle={email} address={`mailto:${email}`} />;
    }
    return service.error ? (
        <MenuRow
            icon="email-outline"
            title="Contact"
            subtitle="The address didn’t load. Tap to try again."
            accessory="refresh"
            onPress={service.refetch}
        />
    ) : (
        <SkeletonRows count={1} />
    );
}
