import type {TabName} from '../../../src/definitions/Navigator';
import Glyph from './Glyph';
import {useLayout} from './layout';
import {navigator} from './navigator';

export default function TabBar() {
    const {roots, selectedTab, badges} = useLayout();
    const tabs = roots.flatMap(({tab}) => tab ?? []);
    const select = (name: TabName) =>
        name === selectedTab ? navigator.showInTab(name) : useLayout.setState({selectedTab: name});
    return (
        <nav>
            <div className="tab-bar" role="tablist" aria-label="Sections">
                {tabs.map(({name, icon}) => (
                    <button
                        key={name}
                        role="tab"
                        aria-label={name}
                        aria-selected={name === selectedTab}
                        onClick={() => select(name)}>
                        <Glyph name={icon} />
                        {name}
                        {Boolean(badges[name]) && <span className="badge">{badges[name]}</span>}
                    </button>
                ))}
            </div>
        </nav>
    );
}
