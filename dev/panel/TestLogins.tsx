import {useMutation} from '@tanstack/react-query';
import type {PhoneControls} from '../phone/controls';
import {PREVIEW_PATH, signInTestLogin} from '../preview/api';
import {useFeed} from './useFeed';

interface Props {
    phone: PhoneControls;
    onSignedIn(): void;
}

export default function TestLogins({phone, onSignedIn}: Props) {
    const logins = useFeed('logins');
    const signIn = useMutation({
        async mutationFn(email: string) {
            phone.device.setState({online: true, foreground: true});
            await phone.signInWith(await signInTestLogin(location.origin, email));
        },
        onSuccess: onSignedIn,
    });
    return (
        <section aria-label="Test logins">
            <h2>Test logins</h2>
            {logins?.length === 0 && <p className="muted">This database isn’t the demo town’s. Sign in by e-mail.</p>}
            {logins?.map(({email, displayName, role}) => (
                <button key={email} className="row" disabled={signIn.isPending} onClick={() => signIn.mutate(email)}>
                    <span>
                        <b>{displayName}</b>
                        <small>{email}</small>
                    </span>
                    <span className="chip">
                        {signIn.isPending && signIn.variables === email ? 'Signing in…' : role}
                    </span>
                </button>
            ))}
            <form method="post" target="_blank" className="console-logins">
                {logins
                    ?.filter(({usesConsole}) => usesConsole)
                    .map(({email, role}) => (
                        <button
                            key={email}
                            className="quiet"
                            formAction={`${PREVIEW_PATH}/console-logins?${new URLSearchParams({email})}`}>
                            {role}’s console
                        </button>
                    ))}
            </form>
            {signIn.error && (
                <p className="error" role="alert">
                    {signIn.error.message}
                </p>
            )}
        </section>
    );
}
