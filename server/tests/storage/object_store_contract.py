from farewing.storage.object_store import StoredObject


class ObjectStoreContract:
    """The behaviour of every ObjectStore. The module of a subclass provides an empty `store` fixture."""

    def test_object_is_read_back_with_its_content_type(self, store):
        store.put_object("mail/1/Reçu + billet 100%.pdf", b"line\n\x00\xff", "application/pdf")

        assert store.get_object("mail/1/Reçu + billet 100%.pdf") == StoredObject(
            b"line\n\x00\xff", "application/pdf"
        )

    def test_second_put_replaces_the_object(self, store):
        store.put_object("note", b"first", "text/plain")
        store.put_object("note", b"", "text/html")

        assert store.get_object("note") == StoredObject(b"", "text/html")

    def test_missing_object_is_none(self, store):
        assert store.get_object("missing") is None

    def test_deletion_is_idempotent(self, store):
        store.put_object("note", b"text", "text/plain")

        store.delete_object("note")
        store.delete_object("note")

        assert store.get_object("note") is None

    def test_deletion_by_prefix_keeps_the_other_objects(self, store):
        keys = ["mail/1/a", "mail/1/nested/b", "mail/10/a"]
        for key in keys:
            store.put_object(key, b"text", "text/plain")

        store.delete_objects("mail/1/")

        assert [key for key in keys if store.get_object(key)] == ["mail/10/a"]
