<section>
  <h2>Sent mail</h2>
  <label>Recipient <input name="email" type="email" value="maya@example.com" data-filter /></label>
  <table data-source="/dev/mailbox">
    <thead>
      <tr>
        <th data-field="subject">Subject</th>
        <th data-field="text">Text</th>
      </tr>
    </thead>
  </table>
</section>
