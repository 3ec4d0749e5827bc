import type {TabName} from '../../../src/definitions/Navigator';
import Glyph from './Glyph';
import {useLayout} from './layout';
import {navigator} from './navigator';

export default function TabBar() {
    const {roots, selectedTab, badges} = useLayout();
    const tabs = roots.flatMap(({tab}) => tab ?? []);

    function select(name: TabName, clickCount: number) {
        if (name !== selectedTab) {
            useLayout.setState({selectedTab: name});
        } else if (clickCount < 2) {
            // With no transition to absorb it, a double tap's second half would close what the first opened.
            void navigator.showInTab(name);
        }
    }

    return (
        <nav>
            <div className="tab-bar" role="tablist" aria-label="Sections">
                {tabs.map(({name, icon}) => (
                    <button
                        key={name}
                        role="tab"
                        aria-label={name}
                        aria-selected={name === selectedTab}
                        onClick={({detail}) => select(name, detail)}>
                        <Glyph name={icon} />
                        {name}
                        {Boolean(badges[name]) && <span className="badge">{badges[name]}</span>}
                    </button>
                ))}
            </div>
        </nav>
    );
}
