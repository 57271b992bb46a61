import type { DevControl } from "../devEnvironment";

/** The browser's counterpart of the developer menu on a phone. */
export function showControlMenu(controls: DevControl[]): void {
  const menu = document.createElement("select");
  menu.ariaLabel = "Development controls";
  menu.style.cssText =
    "position:fixed;top:0;left:calc(50% - 24px);width:48px;font-size:10px;opacity:0.6;z-index:10000";
  menu.append(new Option("dev"), ...controls.map((control) => new Option(control.name)));
  menu.addEventListener("change", () => {
    void controls[menu.selectedIndex - 1]?.run();
    menu.selectedIndex = 0;
  });
  document.body.append(menu);
}
