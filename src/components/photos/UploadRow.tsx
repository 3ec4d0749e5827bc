import {StyleSheet, View} from 'react-native';
import type {Upload} from '../../services/photos/createPhotoService';
import Button from '../Button';
import ContributionRow from '../contribute/ContributionRow';
import IconButton from '../IconButton';
import Meter from '../Meter';
import Picture from '../Picture';
import Text from '../Text';
import PhotoFrame from './PhotoFrame';

interface Props {
    upload: Upload;
    namesPlace?: boolean;
    onRetry(): void;
    onDiscard(): void;
}

const styles = StyleSheet.create({
    words: {flex: 1, alignSelf: 'center', gap: 4, marginLeft: 12},
    retry: {alignSelf: 'flex-start'},
});

export default function UploadRow({upload: {uri, place, progress, failure}, namesPlace, onRetry, onDiscard}: Props) {
    const percent = Math.round(progress * 100);
    const standing = failure ? 'Not uploaded' : `Uploading ${percent}%`;
    return (
        <ContributionRow>
            <PhotoFrame side={64}>
                <Picture url={uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
            </PhotoFrame>
            <View style={styles.words}>
                {namesPlace && <Text variant="rowTitle">{place?.name}</Text>}
                <Text variant="secondaryBold" color={failure ? 'danger' : 'text'}>
                    {standing}
                </Text>
                {failure ? (
                    <>
                        <Text role="alert" variant="secondary">
                            {failure}
                        </Text>
                        <Button
                            compact
                            kind="tinted"
                            icon="refresh"
                            title="Retry"
                            onPress={onRetry}
                            style={styles.retry}
                        />
                    </>
                ) : (
                    <View
                        accessible
                        role="progressbar"
                        aria-label="Upload"
                        aria-valuemin={0}
                        aria-valuemax={100}
                        aria-valuenow={percent}>
                        <Meter share={progress} color="brand" />
                    </View>
                )}
            </View>
            <IconButton icon="close" label="Discard photo" color="muted" size={20} onPress={onDiscard} />
        </ContributionRow>
    );
}
