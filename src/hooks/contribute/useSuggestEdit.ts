import {EDIT_SUBJECTS, type EditSubject} from '../../entities/editForm';
import {useMenu} from '../navigation/useMenu';
import {useNavigation} from '../navigation/useNavigation';

const SUBJECTS = Object.keys(EDIT_SUBJECTS) as EditSubject[];

/** Asks what is wrong, and opens that form. */
export function useSuggestEdit(placeId: string): () => void {
    const navigation = useNavigation();
    const showMenu = useMenu();
    return () =>
        showMenu(
            'What’s wrong or missing?',
            SUBJECTS.map(subject => ({
                title: EDIT_SUBJECTS[subject].title,
                icon: EDIT_SUBJECTS[subject].icon,
                value: () => navigation.openModal('Contribute/Edit', {placeId, subject}),
            })),
        );
}
