/** As a dialog's `ref`, opens it above everything, React Native's own modals included. */
export function showModally(dialog: HTMLDialogElement | null): void {
    dialog?.showModal();
}
