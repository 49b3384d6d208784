<section>
  <h2>Prices</h2>
  <p>
    Scales one market at every fake provider, in searches, calendars and lowest fares, and checks its alerts at
    once. A code stands for its whole city. Changes add up.
  </p>
  <form data-action="/dev/prices/changes">
    <label>Product
      <select name="kind">
        <option value="flight">Flights</option>
        <option value="hotel">Hotels</option>
        <option value="car">Cars</option>
      </select>
    </label>
    <label>From (flights only) <input name="origin" value="BOS" /></label>
    <label>Destination <input name="destination" value="TYO" required /></label>
    <label>Change in percent <input name="changePercent" type="number" min="-90" max="200" value="-8" required /></label>
    <button>Change prices</button>
  </form>
  <table data-source="/dev/prices">
    <thead>
      <tr>
        <th data-field="market">Market</th>
        <th data-field="factor">Factor</th>
      </tr>
    </thead>
  </table>
</section>
