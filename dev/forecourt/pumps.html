<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Simulated pumps</title>
  <style>
    :root {
      color-scheme: light dark;
      font:
        15px system-ui,
        sans-serif;
      font-variant-numeric: tabular-nums;
    }
    body {
      margin: 24px;
      background: light-dark(#f5f5f5, #121212);
    }
    main {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
      gap: 16px;
      margin-top: 16px;
    }
    section {
      padding: 16px;
      border-radius: 8px;
      background: light-dark(#fff, #1e1e1e);
    }
    h1,
    h2 {
      margin: 0;
      font-size: 20px;
    }
    h2 {
      font-size: 16px;
    }
    output {
      display: block;
      margin: 8px 0;
      font-size: 24px;
    }
    div {
      display: flex;
      flex-wrap: wrap;
      gap: 8px;
      margin-top: 8px;
    }
    button {
      padding: 8px 12px;
      border: 1px solid #8888;
      border-radius: 8px;
      background: none;
      font: inherit;
    }
    button[aria-pressed='true'] {
      background: #1565c0;
      color: #fff;
    }
  </style>
  <header>
    <h1>Simulated pumps</h1>
    <p>A driver fuels a moment after you authorize a pump on the till. Print jobs received: <span id="printed">0</span></p>
    <div id="link"></div>
  </header>
  <main></main>
  <template>
    <section>
      <h2></h2>
      <output></output>
      <div></div>
      <div></div>
    </section>
  </template>
  <script type="module">
    const main = document.querySelector('main');

    /** Changes buttons in place, so that a click is never lost to a redraw. */
    function fill(row, buttons) {
      buttons.forEach(({ label, path, pressed, enabled = true }, index) => {
        const button = row.children[index] ?? row.appendChild(document.createElement('button'));
        if (button.textContent !== label) button.textContent = label;
        Object.assign(button, { ariaPressed: pressed, disabled: !enabled, onclick: () => load(path, 'POST') });
      });
    }

    function drawPump({ pumpNo, state, online, silent, liftedNozzleNo, nozzles, display }, index) {
      const card = main.children[index] ?? main.appendChild(document.querySelector('template').content.firstElementChild.cloneNode(true));
      const [title, figures, nozzleRow, actionRow] = card.children;
      title.textContent = `Pump ${pumpNo}: ${state}`;
      figures.textContent = display;
      fill(
        nozzleRow,
        nozzles.map((label, place) => ({
          label: `Lift ${label}`,
          path: `/lift/${pumpNo}/${place + 1}`,
          pressed: liftedNozzleNo === place + 1,
          enabled: state !== 'flowing',
        }))
      );
      fill(actionRow, [
        { label: 'Stop early', path: `/stop/${pumpNo}`, enabled: state === 'flowing' },
        { label: 'Stay silent', path: `/silent/${pumpNo}`, pressed: silent },
        { label: 'Offline', path: `/offline/${pumpNo}`, pressed: !online },
        { label: 'Fuel unauthorized', path: `/unauthorized/${pumpNo}`, enabled: state === 'idle' },
      ]);
    }

    async function load(path, method) {
      const response = await fetch(path, { method, headers: { 'x-pumps-page': '1' } });
      if (!response.ok) return;
      const { link, printed, pumps } = await response.json();
      document.querySelector('#printed').textContent = printed;
      fill(document.querySelector('#link'), [
        { label: 'Link up', path: '/restore', pressed: link === 'up' },
        { label: 'Stall the link', path: '/stall', pressed: link === 'stalled' },
        { label: 'Cut the link', path: '/cut', pressed: link === 'cut' },
        { label: 'Restart the bridge', path: '/restart' },
      ]);
      pumps.forEach(drawPump);
    }

    setInterval(() => load('/state', 'GET'), 250);
  </script>
</html>
