import {Component, type ReactNode} from 'react';
import ErrorState from '../ErrorState';

interface Props {
    onRetry(): void;
    children: ReactNode;
}

/** Keeps a fault in one screen from closing the whole app. */
export default class CrashBoundary extends Component<Props, {error: unknown}> {
    override state = {error: null};

    static getDerivedStateFromError(error: unknown) {
        return {error};
    }

    retry = () => {
        this.props.onRetry();
        this.setState({error: null});
    };

    override render() {
        return this.state.error ? <ErrorState error={this.state.error} onRetry={this.retry} /> : this.props.children;
    }
}
