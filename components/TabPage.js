import LogoButton from './LogoButton';
import Page from './Page';
import TabBar from './TabBar';

/** A tab's frame: the logo above and the tab bar below. It takes the props of `Page`. */
export default function TabPage({ onReselect, ...page }) {
  return <Page leading={<LogoButton />} base={<TabBar onReselect={onReselect} />} {...page} />;
}
