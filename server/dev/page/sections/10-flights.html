<section>
  <h2>Flight status</h2>
  <p>
    Changes the fake feed and polls the flight at once. Empty fields stay as they are. A stage moves the flight's
    schedule, so that the flight is at that stage now; a schedule change of 0 moves it back.
  </p>
  <form data-action="/dev/flights/changes">
    <label>Flight <select name="flightKey" required data-source="/dev/flights" data-value="flightKey" data-label="flightKey"></select></label>
    <label>Stage
      <select name="stage">
        <option value="">Unchanged</option>
        <option value="scheduled">Leaves in three hours</option>
        <option value="boarding">Boarding</option>
        <option value="departed">Left the gate</option>
        <option value="airborne">Halfway</option>
        <option value="landed">Landed</option>
      </select>
    </label>
    <label>Departure gate <input name="depGate" placeholder="For example, C17" /></label>
    <label>Arrival gate <input name="arrGate" placeholder="For example, N43" /></label>
    <label>Baggage belt <input name="baggageBelt" placeholder="For example, 7" /></label>
    <label>Delay in minutes <input name="delayMin" type="number" min="0" max="1440" /></label>
    <label>Schedule change in minutes <input name="scheduleShiftMin" type="number" placeholder="For example, -120" /></label>
    <label>Divert to <input name="divertedTo" placeholder="For example, DTW" maxlength="3" /></label>
    <label>Cancellation
      <select name="isCancelled">
        <option value="">Unchanged</option>
        <option value="true">Cancelled</option>
        <option value="false">Not cancelled</option>
      </select>
    </label>
    <button>Inject flight change</button>
  </form>
  <table data-source="/dev/flights">
    <thead>
      <tr>
        <th data-field="flightKey">Flight</th>
        <th data-field="destination.city">To</th>
        <th data-field="state">State</th>
        <th data-field="delayMin">Delay</th>
        <th data-field="depGate">From gate</th>
        <th data-field="arrGate">To gate</th>
        <th data-field="baggageBelt">Belt</th>
      </tr>
    </thead>
  </table>
</section>
