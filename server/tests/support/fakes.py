class InMemoryMailSender:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)
