import re


def read_mailbox(client, email):
    return client.get("/dev/mailbox", params={"email": email}).json()


def read_latest_code(client, email):
    return re.search(r"\b\d{6}\b", read_mailbox(client, email)[0]["text"]).group()
