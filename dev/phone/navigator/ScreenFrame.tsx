import {useMemo, useState} from 'react';
import type {BarButton} from '../../../src/definitions/Navigator';
import Glyph from './Glyph';
import type {MountedScreen} from './layout';
import {navigator, pressButton} from './navigator';

interface Props {
    screen: MountedScreen;
    pushed: boolean;
    visible: boolean;
}

function TopBarButton({screenId, id, label, icon, disabled}: BarButton & {screenId: string}) {
    return (
        <button aria-label={label} disabled={disabled} onClick={() => pressButton(screenId, id)}>
            {icon ? <Glyph name={icon} /> : label}
        </button>
    );
}

export default function ScreenFrame({screen: {id, Component, params, topBar}, pushed, visible}: Props) {
    // As on a phone, a screen mounts when it is first shown, and a change to the bars never renders it again.
    const [mounted, setMounted] = useState(visible);
    if (visible && !mounted) {
        setMounted(true);
    }
    const content = useMemo(() => <Component componentId={id} params={params} />, [Component, id, params]);
    return (
        <div className="screen" data-visible={visible} aria-hidden={!visible} inert={!visible}>
            {!topBar.hidden && (
                <header className="top-bar">
                    {topBar.left && <TopBarButton screenId={id} {...topBar.left} />}
                    {!topBar.left && pushed && (
                        <button className="back" aria-label="Back" onClick={() => navigator.close(id)}>
                            <Glyph name="chevron-left" />
                        </button>
                    )}
                    {topBar.title && <h1 className="title">{topBar.title}</h1>}
                    <div className="right">
                        {topBar.right?.map(button => (
                            <TopBarButton key={button.id} screenId={id} {...button} />
                        ))}
                    </div>
                </header>
            )}
            <main>{mounted && content}</main>
        </div>
    );
}
