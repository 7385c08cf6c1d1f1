class InMemoryMailSender:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)


class InMemoryPushSender:
    def __init__(self):
        self.pushes = []

    async def send_push(self, device_token, message):
        self.pushes.append((device_token, message))
