from farewing.auth.sessions import find_user_by_token


def get_session_token(headers):
    return headers["Authorization"].removeprefix("Bearer ")


def get_user_id(context, headers):
    return find_user_by_token(context, get_session_token(headers)).id


def subscribe_to_topic(socket, topic, key, subscription_id=1):
    """Return the server's reply."""
    socket.send_json({"type": "subscribe", "id": subscription_id, "topic": topic, "key": key})
    return socket.receive_json()
