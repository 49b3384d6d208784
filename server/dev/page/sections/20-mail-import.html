<section>
  <h2>Mail import</h2>
  <p>Sends a sample over SMTP to the account's forwarding address. A sender at example.net fails SPF.</p>
  <form data-action="/dev/forwarded-mails">
    <label>Account <input name="email" type="email" value="maya@example.com" required /></label>
    <label>Sender, if different <input name="sender" type="email" /></label>
    <label>Sample
      <select name="sample">
        <option value="flight">Flight with a PDF ticket</option>
        <option value="flightChange">New times for that flight</option>
        <option value="flightCancellation">Cancellation of that flight</option>
        <option value="hotel">Hotel</option>
        <option value="car">Car</option>
        <option value="unreadable">Unreadable booking</option>
      </select>
    </label>
    <button>Forward a sample mail</button>
  </form>
  <p>Adds a sample to a fake Gmail mailbox, for the next sync to find.</p>
  <form data-action="/dev/google/messages">
    <label>Gmail address <input name="email" type="email" value="maya@example.com" required /></label>
    <label>Sample
      <select name="sample">
        <option value="flight">Flight with a PDF ticket</option>
        <option value="flightChange">New times for that flight</option>
        <option value="flightCancellation">Cancellation of that flight</option>
        <option value="hotel">Hotel</option>
        <option value="car">Car</option>
        <option value="unreadable">Unreadable booking</option>
      </select>
    </label>
    <button>Add to Gmail</button>
  </form>
</section>
