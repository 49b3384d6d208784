<section>
  <h2>Bookings</h2>
  <p>Test cards: 4242 4242 4242 4242 is approved, 4000 0000 0000 0002 is declined, and 4000 0000 0000 0341 is refused at capture.</p>
  <p>Open an offer's checkout first, then change how its provider quotes and books it.</p>
  <form data-action="/dev/offer-overrides">
    <label>Offer <select name="offerId" required data-source="/dev/quoted-offers" data-value="id" data-label="label"></select></label>
    <label>Quoted price factor <input name="priceFactor" type="number" min="0.1" max="10" step="0.01" placeholder="For example, 1.05" /></label>
    <label>Seconds until the provider answers <input name="responseDelaySeconds" type="number" min="0" max="3600" placeholder="For example, 130" /></label>
    <label>Availability
      <select name="isSoldOut">
        <option value="false">On sale</option>
        <option value="true">Sold out</option>
      </select>
    </label>
    <label>Reservation
      <select name="isDeclined">
        <option value="false">Confirmed</option>
        <option value="true">Declined</option>
      </select>
    </label>
    <button>Override offer</button>
  </form>
  <form data-action="/dev/bookings/cancellations">
    <label>Booking to cancel <select name="bookingId" required data-source="/dev/bookings" data-value="id" data-label="label"></select></label>
    <button>Cancel as the provider</button>
  </form>
  <form data-action="/dev/bookings/price-checks">
    <label>Watched booking <select name="bookingId" required data-source="/dev/bookings" data-value="id" data-label="label"></select></label>
    <button>Run its price watch now</button>
  </form>
</section>
