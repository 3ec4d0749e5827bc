import MenuRow from '../MenuRow';
import SwitchRow from '../SwitchRow';

interface Props {
    consent: boolean;
    areaName: string | null | undefined;
    onConsent(consent: boolean): void;
    onChoose(): void;
}

export default function HomeAreaRows({consent, areaName, onConsent, onChoose}: Props) {
    return (
        <>
            <SwitchRow
                icon="home-outline"
                title="Remember my home area"
                subtitle="Only the city is stored."
                value={consent}
                onChange={onConsent}
            />
            {consent && (
                <MenuRow
                    icon="city-variant-outline"
                    title="Home area"
                    value={areaName ?? 'Not set'}
                    onPress={onChoose}
                />
            )}
        </>
    );
}
