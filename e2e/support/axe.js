import axe from 'axe-core';

const BLOCKING_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE = 44;

/** Runs in the page. */
async function listAxeViolations(impacts) {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impacts.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Runs in the page. A Pressable has a `tabindex` whether or not it has a role. */
function listControls() {
  const { aria, text } = window.axe.commons;
  window.axe.setup();
  // The two presentational elements are the focus trap of react-native-web's Modal.
  const selector = 'button, input, textarea, [tabindex="0"]:not([role="presentation"])';
  const controls = [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => ({
      role: aria.getRole(element) ?? element.type,
      name: text.accessibleText(element),
      width: element.offsetWidth,
      height: element.offsetHeight,
      isInGroup: Boolean(element.closest('[role="group"]')),
    }));
  window.axe.teardown();
  return controls;
}

/** Thirty bars share a chart's width. Its previous and next buttons select the same days. */
function isChartBar({ role, name, isInGroup }) {
  return role === 'button' && isInGroup && name.includes(': ');
}

function isAccessibleControl(control) {
  const hasTarget = Math.min(control.width, control.height) >= MIN_TARGET_SIZE;
  return Boolean(control.role && control.name) && (hasTarget || isChartBar(control));
}

/** A `beforeLoad` that makes axe-core available to `auditScreen`. */
export function injectAxe({ page }) {
  return page.addInitScript(axe.source);
}

/** Lists axe's serious findings, and the controls that lack a role, a name or a 44-point target. */
export async function auditScreen(page) {
  const violations = await page.evaluate(listAxeViolations, BLOCKING_IMPACTS);
  const controls = await page.evaluate(listControls);
  return { violations, faultyControls: controls.filter((item) => !isAccessibleControl(item)) };
}
