import {nearbySearchBox, type AddressSuggestion, type Point} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {Keyboard, View} from 'react-native';
import type {NewPlaceForm} from '../../entities/newPlaceForm';
import {pinStartAt, type PinStart} from '../../entities/pinPlacing';
import {useAddressSuggestions} from '../../hooks/contribute/useNewPlaceHints';
import {useDefaultScope} from '../../hooks/location/useDefaultScope';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useServices} from '../../hooks/useServices';
import {RADIUS} from '../../styles/tokens';
import Field from '../form/Field';
import TextField from '../form/TextField';
import MenuRow from '../MenuRow';
import PinMap from './PinMap';

interface Props {
    /** An existing place's position. The pin starts there, and stays while the address is retyped. */
    listedAt?: Point;
}

const KINDS = {
    address: {icon: 'map-marker-outline', note: null},
    street: {icon: 'map-marker-radius-outline', note: 'Approximate'},
    area: {icon: 'city-variant-outline', note: 'Find the spot on the map'},
} as const;

const pinAt = ({lat, lng}: Point) => pinStartAt({kind: 'address', label: '', locality: null, lat, lng});

const useStyles = themedStyles(colors => ({
    fields: {gap: 8},
    suggestions: {overflow: 'hidden', borderRadius: RADIUS, backgroundColor: colors.raised},
}));

/** The address and its pin. The pin starts at the chosen address, never at the person. Retyping clears it. */
export default function AddressFields({listedAt}: Props) {
    const {control} = useFormContext<NewPlaceForm>();
    const styles = useStyles();
    const hasMap = useServices().platform.views.Map !== undefined;
    const defaultScope = useDefaultScope();
    const [typed, setTyped] = useState('');
    const [lastPin, setLastPin] = useState<{position: Point; forAddress: string}>();
    const [start, setStart] = useState(listedAt && pinAt(listedAt));
    const suggestions = useAddressSuggestions(typed, listedAt ? nearbySearchBox(listedAt) : defaultScope?.box).filter(
        ({kind}) => hasMap || kind !== 'area',
    );
    const address = useController({control, name: 'address'});
    const lat = useController({control, name: 'lat'});
    const lng = useController({control, name: 'lng'});
    const firstStep = hasMap ? 'Choose a suggested address, or set the pin.' : 'Choose a suggested address.';
    const remedy = start ? 'Move the map until the pin is on the place.' : firstStep;

    function movePin(position: Point | undefined, forAddress = address.field.value) {
        // The form takes undefined to mean no change.
        lat.field.onChange(position?.lat ?? null);
        lng.field.onChange(position?.lng ?? null);
        if (position) {
            setLastPin({position, forAddress});
        }
    }

    function showMap(from: PinStart, forAddress?: string) {
        Keyboard.dismiss();
        setTyped('');
        setStart(from);
        movePin(from.position, forAddress);
    }

    function choose(suggestion: AddressSuggestion) {
        if (suggestion.kind !== 'area') {
            address.field.onChange(suggestion.label);
        }
        showMap(pinStartAt(suggestion), suggestion.label);
    }

    function edit(text: string) {
        setTyped(text);
        if (!listedAt && typeof lat.field.value === 'number' && lastPin && !text.startsWith(lastPin.forAddress)) {
            setStart(undefined);
            movePin(undefined);
        }
    }

    return (
        <View style={styles.fields}>
            <TextField
                control={control}
                name="address"
                label="Address"
                placeholder="Number and street"
                autoCapitalize="words"
                autoCorrect={false}
                onChangeText={edit}
            />
            {typed ? (
                <View style={styles.suggestions}>
                    {suggestions.map((suggestion, at) => (
                        <MenuRow
                            key={at}
                            icon={KINDS[suggestion.kind].icon}
                            title={suggestion.label}
                            subtitle={compact([suggestion.locality, KINDS[suggestion.kind].note]).join(' · ')}
                            accessory={null}
                            onPress={() => choose(suggestion)}
                        />
                    ))}
                    {hasMap && !start && lastPin && (
                        <MenuRow
                            icon="map-marker-check-outline"
                            title="Keep the pin where it was"
                            accessory={null}
                            onPress={() => showMap(pinAt(lastPin.position))}
                        />
                    )}
                    {hasMap && !start && defaultScope && (
                        <MenuRow
                            icon="map-marker-plus-outline"
                            title="Set the pin myself"
                            accessory={null}
                            onPress={() => showMap({box: defaultScope.box})}
                        />
                    )}
                </View>
            ) : null}
            {(start || (lat.fieldState.invalid && address.field.value !== '')) && (
                <Field
                    hint={hasMap ? 'Move the map to put the pin on the entrance.' : undefined}
                    error={lat.fieldState.invalid ? remedy : undefined}>
                    {start && <PinMap start={start} onMove={movePin} />}
                </Field>
            )}
        </View>
    );
}
