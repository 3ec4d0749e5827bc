import {useMutation} from '@tanstack/react-query';
import {useServices} from '../../hooks/useServices';
import Button from '../Button';
import FactList, {type Fact} from '../FactList';
import PageIntro from '../PageIntro';
import ScrollPage from '../ScrollPage';

const FACTS: Fact[] = [
    {icon: 'walk', title: 'Nearest first', detail: 'See what’s open close by, and how far it is.'},
    {
        icon: 'cellphone-lock',
        title: 'Your exact position stays on this phone',
        detail: 'A search sends only a rough area, which our server never stores.',
    },
    {icon: 'toggle-switch-outline', title: 'You can turn it off', detail: 'Everything else works without it.'},
];

interface Props {
    onDone(): void;
}

/** Has no "Not now" button, as Apple requires. The phone's own prompt follows, and can be refused. */
export default function LocationStep({onDone}: Props) {
    const {location, preferences} = useServices();
    const prompt = useMutation({
        mutationFn() {
            preferences.setState({usesLocation: true});
            return location.locate();
        },
        onSettled: onDone,
    });
    return (
        <ScrollPage padded>
            <PageIntro
                icon="map-marker-radius-outline"
                title="Find places near you"
                message="Next, your phone asks whether Sevenish may use your location."
            />
            <FactList facts={FACTS} />
            <Button title="Continue" busy={prompt.isPending} onPress={prompt.mutate} />
        </ScrollPage>
    );
}
