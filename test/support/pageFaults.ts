import AxeBuilder from '@axe-core/playwright';

/** Runs in the page. The app's frame hides what overflows, so the document's own width would tell nothing. */
function findSidewaysOverflow() {
  // Anything narrower, such as a short event in a grid, has no room for a word and clips it on purpose.
  const SLIVER = 44;
  const cutsOff = (element) => {
    const { overflowX, textOverflow } = getComputedStyle(element);
    return element === document.documentElement || (overflowX === 'hidden' && textOverflow !== 'ellipsis');
  };
  return [...document.querySelectorAll('html, body, div')]
    .filter(
      (element) => element.clientWidth >= SLIVER && element.scrollWidth > element.clientWidth + 1 && cutsOff(element),
    )
    .map(
      ({ scrollWidth, clientWidth, innerText }) => `${scrollWidth - clientWidth}px too wide: ${innerText.slice(0, 80)}`,
    );
}

async function findSeriousViolations(page, part) {
  // The site has no frames, and without this mode each check opens a second page to join theirs.
  const { violations } = await new AxeBuilder({ page })
    .include(part)
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Pass `prepare` as one of `visit`'s options. `take` gives what went wrong since it was last called. */
export function watchForFaults(server) {
  const noticed = [];
  function noticeOtherHost(request) {
    const { host } = new URL(request.url());
    if (host && host !== new URL(server.url).host) noticed.push(`request to ${request.url()}`);
  }

  return {
    prepare(page) {
      page.on('console', (message) => {
        if (message.type() === 'error') noticed.push(`console: ${message.text()} ${message.location().url}`);
      });
      page.on('websocket', noticeOtherHost);
      page.context().on('request', noticeOtherHost);
    },
    async take(page, part = 'html') {
      const onScreen = [...(await page.evaluate(findSidewaysOverflow)), ...(await findSeriousViolations(page, part))];
      return [...noticed.splice(0), ...onScreen];
    },
  };
}
