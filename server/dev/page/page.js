// <form data-action="PATH"> posts its non-empty fields as a JSON object of strings.
// <table data-source="PATH"> lists a JSON array, with one column per <th data-field="a.b">.
// <th data-time> shows its field as a local time.
// <select> or <datalist> with data-source lists it as options, from the fields data-value and data-label.
// <input data-filter> is a query parameter of the sources in its section.

const REFRESH_INTERVAL_MS = 3000;
const MAX_ROW_COUNT = 25;
const renderedBodies = new WeakMap();

function readField(record, path) {
  return path.split('.').reduce((value, name) => value?.[name], record) ?? '';
}

function renderTable(table, records) {
  const columns = [...table.querySelectorAll('th')].map(cell => cell.dataset);
  const body = table.tBodies[0] ?? table.createTBody();
  body.replaceChildren();
  for (const record of records.slice(0, MAX_ROW_COUNT)) {
    const row = body.insertRow();
    for (const column of columns) {
      const value = readField(record, column.field);
      row.insertCell().textContent = 'time' in column ? new Date(value).toLocaleTimeString() : value;
    }
  }
  if (records.length === 0) {
    Object.assign(body.insertRow().insertCell(), { colSpan: columns.length, textContent: 'None yet.' });
  }
}

function renderOptions(list, records) {
  const { value, label } = list.dataset;
  const options = records.map(record => {
    const optionValue = String(readField(record, value));
    return new Option(readField(record, label), optionValue, false, optionValue === list.value);
  });
  list.replaceChildren(...options);
}

async function refreshSource(element) {
  const filters = [...element.closest('section').querySelectorAll('input[data-filter]')];
  const query = new URLSearchParams(filters.map(input => [input.name, input.value]));
  const body = await (await fetch(`${element.dataset.source}?${query}`)).text();
  if (renderedBodies.get(element) !== body) {
    renderedBodies.set(element, body);
    (element.tagName === 'TABLE' ? renderTable : renderOptions)(element, JSON.parse(body));
  }
}

function refreshSources() {
  document.querySelectorAll('[data-source]').forEach(refreshSource);
}

async function submitForm(form) {
  const fields = [...new FormData(form)].filter(([, value]) => value !== '');
  const response = await fetch(form.dataset.action, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(fields)),
  });
  if (!response.ok) {
    throw new Error((await response.json()).message);
  }
}

for (const form of document.querySelectorAll('form[data-action]')) {
  const output = form.appendChild(document.createElement('output'));
  form.addEventListener('submit', async event => {
    event.preventDefault();
    try {
      await submitForm(form);
      Object.assign(output, { className: '', value: `Done at ${new Date().toLocaleTimeString()}.` });
    } catch (error) {
      Object.assign(output, { className: 'error', value: error.message });
    }
    refreshSources();
  });
}

refreshSources();
setInterval(refreshSources, REFRESH_INTERVAL_MS);
