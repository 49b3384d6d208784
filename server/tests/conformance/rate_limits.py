def reset_rate_limits(context):
    for key in context.redis.keys(context.build_redis_key("rate-limit", "*")):
        context.redis.delete(key)
