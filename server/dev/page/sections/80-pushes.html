<section>
  <h2>Recorded pushes</h2>
  <p>A push is recorded only for a user who has allowed notifications on a device.</p>
  <table data-source="/dev/pushes">
    <thead>
      <tr>
        <th data-field="notification.createdAt" data-time>Created</th>
        <th data-field="notification.title">Title</th>
        <th data-field="notification.body">Body</th>
        <th data-field="devices.length">Devices</th>
      </tr>
    </thead>
  </table>
</section>
