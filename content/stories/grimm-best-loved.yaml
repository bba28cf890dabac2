id: grimm-best-loved
title: Favourite Fairy Tales
translation: 格林童话精选
collection: grimm
cover: {color: purple, sprites: [princess, frog-prince]}
stories:
  - id: sweet-porridge
    title: The Magic Porridge Pot
    translation: 甜粥
    level: short
    source: KHM 103
    scenes: |
      @ forest girl porridge old-woman
      A poor girl is hungry. | 一个穷人家的小女孩饿了。
      An old woman gives her a magic pot. | 一位老奶奶送给她一口神奇的锅。
      @ cottage girl porridge sparkles woman
      "Cook, little pot!" says the girl. | 女孩说：“小锅，煮吧！”
      The pot makes sweet porridge. | 小锅就煮出了甜甜的粥。
      "Stop, little pot!" she says, and it stops. | 她说：“小锅，停下！”小锅就停了。
      @ cottage woman question porridge
      One day, the girl goes out. | 一天，女孩出门了。
      Her mother tells the pot to cook. | 妈妈让小锅煮粥。
      But she forgets how to stop it! | 可是她忘了怎么让它停下！
      @ village woman surprise porridge girl
      Porridge fills the house and the street. | 粥流满了屋子，又流满了街道。
      The girl runs home and stops the pot. | 女孩跑回家，让小锅停了下来。
      Now everyone must eat their way home. | 这下，大家得一路吃着粥回家啦。
  - id: star-money
    title: The Star Coins
    translation: 星星银元
    level: short
    source: KHM 153
    scenes: |
      @ field girl bread old-man
      A kind girl has one piece of bread. | 一个善良的女孩只有一块面包。
      She meets a hungry old man. | 她遇见了一位饥饿的老人。
      She gives him all of it. | 她把面包全给了他。
      @ snow girl heart boy
      "My head is cold," says a boy. | 一个男孩说：“我的头好冷。”
      She gives him her hat. | 她把帽子给了他。
      She gives another child her coat. | 她又把外套给了另一个孩子。
      @ night-forest girl
      Night comes, and she has nothing left. | 天黑了，她什么也没有了。
      She looks up at the stars. | 她抬头望着星星。
      @ night-forest girl sparkles gold
      The stars fall down around her. | 星星纷纷落在她的身边。
      They turn into shining coins! | 它们变成了闪闪发光的钱币！
      She is never cold or hungry again. | 她再也不会挨饿受冻了。
  - id: golden-key
    title: The Golden Key
    translation: 金钥匙
    level: short
    source: KHM 200
    scenes: |
      @ snow boy tree
      It is winter, and the snow is deep. | 冬天到了，雪积得很厚。
      A boy goes out to get wood. | 一个男孩出门去捡柴。
      He is cold and wants a fire. | 他很冷，想生一堆火。
      @ snow boy surprise key
      He clears away the snow. | 他把雪扒开。
      Look, there is a little golden key! | 看，那儿有一把小小的金钥匙！
      @ snow boy key chest
      He digs and finds an iron box. | 他挖呀挖，找到了一个铁盒子。
      The key fits the tiny lock. | 钥匙正好能插进小小的锁孔。
      He turns it slowly. | 他慢慢地转动钥匙。
      @ snow boy question chest sparkles
      What is in the box? | 盒子里有什么呢？
      We must wait until he opens it! | 那得等他打开才知道啦！
  - id: elves-and-shoemaker
    title: The Elves and the Shoemaker
    translation: 小精灵和鞋匠
    level: medium
    source: KHM 39
    scenes: |
      @ workshop old-man table
      A poor shoemaker had leather for only one pair of shoes. | 一个穷鞋匠只剩下做一双鞋的皮子了。
      He cut it out and went to bed. | 他裁好皮子，就去睡觉了。
      @ workshop old-man surprise shoe
      In the morning, two beautiful shoes stood on his table. | 第二天早上，桌上竟摆着一双漂亮的鞋。
      He sold them and bought leather for two more pairs. | 他卖了鞋，买回了够做两双鞋的皮子。
      The same thing happened night after night. | 一夜又一夜，同样的事总会发生。
      @ workshop old-woman old-man elf elf
      One night, he and his wife hid and watched. | 一天夜里，他和妻子躲起来偷偷地看。
      At midnight, two tiny elves came in and began to sew. | 半夜里，两个小精灵走进来，缝起鞋来。
      They worked fast, but they had nothing warm to wear. | 他们干得飞快，身上却没有暖和的衣服。
      @ cottage old-woman idea old-man
      "They have helped us, so let's thank them," said the wife. | 妻子说：“他们帮了我们，我们也谢谢他们吧。”
      She made little coats, and he made little boots. | 她做了小外套，他做了小靴子。
      @ workshop elf music elf
      The elves put on their presents and danced out of the door. | 小精灵穿上礼物，跳着舞出了门。
      They never came back, but the shoemaker was never poor again. | 他们没有再回来，不过鞋匠从此再也不穷了。
  - id: frog-prince
    title: The Frog Prince
    translation: 青蛙王子
    level: medium
    source: KHM 1
    scenes: |
      @ garden princess tears golden-ball well
      A princess was playing with her golden ball. | 一位公主正在玩她的金球。
      It rolled into a deep well, and she began to cry. | 金球滚进了深深的井里，她哭了起来。
      @ garden princess well frog
      "Be my friend, and I will get it," said a frog. | 一只青蛙说：“你要是肯做我的朋友，我就帮你捞上来。”
      "I promise," said the princess, and down he went. | 公主说：“我答应你。”青蛙就跳了下去。
      But she took the ball and ran home without him. | 可是她拿了球就跑回了家，丢下了青蛙。
      @ palace-hall king princess frog
      At dinner the next day, someone knocked on the door. | 第二天吃晚饭的时候，有人敲门。
      It was the frog, all wet and cold. | 原来是那只又湿又凉的青蛙。
      "You made a promise, and you must keep it," said the king. | 国王说：“答应了别人的事，就一定要做到。”
      @ palace-hall princess bowl frog
      So the frog ate from her golden plate. | 于是，青蛙吃起了她金盘子里的饭菜。
      Then she had to carry him up to her room. | 接着，她还得把他带到自己的房间去。
      When he asked for her pillow, she crossly threw him off. | 他还想睡她的枕头，公主气得把他扔了出去。
      @ palace-hall princess surprise prince sparkles
      As he landed, he turned into a kind young prince! | 他一落地，就变成了一位和善的年轻王子！
      A witch's spell was broken at last. | 女巫的魔法终于解除了。
      The princess said sorry, and they became true friends. | 公主道了歉，他们成了真正的朋友。
  - id: hare-and-hedgehog
    title: The Hare and the Hedgehog
    translation: 兔子和刺猬
    level: medium
    source: KHM 187
    scenes: |
      @ field hare hedgehog
      One Sunday, a hare met a hedgehog in a field. | 一个星期天，兔子在田里遇见了刺猬。
      "What short, funny legs you have!" he said. | 兔子说：“你的腿又短又好笑！”
      "They can beat yours in a race," said the hedgehog. | 刺猬说：“要是赛跑，它们准能赢你。”
      @ garden hedgehog idea hedgehog
      He went home to his wife, who looked just like him. | 他回家去找妻子，妻子和他长得一模一样。
      "Hide at the far end of the field," he told her. | 他对妻子说：“你到田的那一头藏起来。”
      @ field hedgehog hare
      The race began, and the hare shot off like the wind. | 比赛开始了，兔子像风一样冲了出去。
      The hedgehog took three steps and sat down. | 刺猬只跑了三步，就坐了下来。
      @ field hare surprise hedgehog flag
      At the far end, the wife called, "I'm already here!" | 到了田的那一头，刺猬的妻子喊道：“我早就到啦！”
      The hare turned around and raced back. | 兔子转身就往回跑。
      "I'm already here!" called the husband. | 刺猬先生喊道：“我早就到啦！”
      @ field hare tears hedgehog hedgehog
      The hare ran up and down until he could not stand. | 兔子来来回回地跑，直到累得站不起来。
      He never laughed at anyone's legs again. | 他再也不笑话别人的腿了。
  - id: bremen-town-musicians
    title: The Town Musicians
    translation: 不来梅的音乐家
    level: long
    source: KHM 27
    scenes: |
      @ farm donkey
      A donkey had carried heavy sacks for many years. | 一头驴驮了许多年沉重的口袋。
      Now he was old, and his master did not want him any more. | 现在他老了，主人不想要他了。
      "I will go to the town and become a musician," he said. | 他说：“我要到城里去当个音乐家。”
      @ road donkey dog cat rooster
      On the road he met a dog who was too old to hunt. | 在路上，他遇见了一条老得不能打猎的狗。
      Next he met a cat who was too slow to catch mice. | 接着，他遇见了一只慢得捉不到老鼠的猫。
      Then he met a rooster who was running away from the cook. | 后来，他又遇见了一只从厨师手里逃出来的公鸡。
      "Come along with me, and we will make music together," he told them. | 他对大家说：“跟我走吧，我们一起去演奏音乐。”
      @ night-forest donkey rooster house
      When night fell, they were still deep in the forest. | 天黑了，他们还在森林深处。
      The rooster saw a light, and it led them to a little house. | 公鸡看见了一点灯光，大家顺着灯光来到一座小房子前。
      Inside, some robbers were sitting at a table full of food. | 屋里，几个强盗正围着一桌好吃的。
      @ night-forest donkey dog cat rooster
      The dog climbed on the donkey, and the cat climbed on the dog. | 狗爬到驴的背上，猫爬到狗的背上。
      The rooster flew to the very top. | 公鸡飞到了最上面。
      Then they all began to sing as loudly as they could. | 然后，他们一起放开嗓子唱了起来。
      The robbers thought it was a monster and ran into the trees. | 强盗们以为来了怪物，吓得逃进了树林。
      @ night-cottage thief surprise cat dog
      The four friends ate a fine supper and put out the light. | 四个朋友美美地吃了一顿晚饭，熄了灯。
      At midnight, one robber crept back to look around. | 半夜里，一个强盗悄悄地回来察看。
      The cat scratched him, the dog bit him, and the donkey kicked him. | 猫抓他，狗咬他，驴踢他。
      The rooster screamed at him from the roof. | 公鸡在屋顶上冲着他大叫。
      @ night-forest thief surprise thief
      "That house is full of witches and giants!" he told the others. | 他对同伙说：“那房子里全是女巫和巨人！”
      The robbers never dared to go near it again. | 强盗们再也不敢靠近那里了。
      @ cottage donkey dog cat rooster
      The four musicians liked the house so much that they stayed for ever. | 四位音乐家太喜欢这座房子了，就一直住了下去。
  - id: fisherman-and-his-wife
    title: The Fisherman and His Wife
    translation: 渔夫和他的妻子
    level: long
    source: KHM 19
    scenes: |
      @ beach straw-house fisherman woman
      A fisherman and his wife lived in a tiny hut by the sea. | 渔夫和妻子住在海边的一间小茅屋里。
      Every day he went down to the clear blue water to fish. | 他每天都到清澈碧蓝的海边去钓鱼。
      @ sea fisherman surprise fish
      One morning, he pulled up a big fish that could talk. | 一天早上，他钓到了一条会说话的大鱼。
      "I am a prince under a spell, so please let me go," it said. | 鱼说：“我是一个中了魔法的王子，请放了我吧。”
      The kind fisherman put it back at once. | 好心的渔夫马上把它放回了海里。
      @ beach straw-house woman anger fisherman
      "Why didn't you ask it for something?" cried his wife. | 妻子嚷道：“你怎么不向它要点儿东西呢？”
      "Go back and tell it that I want a pretty cottage." | “快回去告诉它，我要一座漂亮的小房子。”
      He did not like to ask, but he went and called the fish. | 渔夫不愿意开口，可还是去把鱼叫了出来。
      @ garden house woman fisherman
      When he came home, there stood a cottage with a garden. | 他回到家，那儿果然有了一座带花园的小房子。
      His wife was happy for about a week. | 妻子高兴了大约一个星期。
      Then she said, "This is too small, and I want a castle." | 然后她说：“这儿太小了，我要一座城堡。”
      @ palace queen fisherman
      The sea was dark and grey now, but the fish gave her the castle. | 这时海水变得又暗又灰，不过鱼还是给了她城堡。
      Next she wanted to be queen, and the fish gave her that too. | 接着她又要当女王，鱼也答应了。
      Still she lay awake all night, thinking of what else to ask for. | 可她还是整夜睡不着，想着还能再要些什么。
      @ palace-hall queen anger fisherman
      In the morning, the sun came up without asking her. | 早上，太阳没有问过她，就自己升了起来。
      "Tell the fish that I want to rule the sun and moon!" she shouted. | 她大喊：“去告诉那条鱼，我要太阳和月亮都听我的！”
      @ stormy-sea fisherman fish
      The waves were black and as high as hills. | 海浪黑沉沉的，像小山一样高。
      The fisherman shook as he told the fish her wish. | 渔夫哆哆嗦嗦地说出了她的愿望。
      "Go home," the fish said quietly, and it swam away. | 鱼轻轻地说了一句“回家去吧”，就游走了。
      @ beach straw-house woman fisherman
      He found his wife in their tiny old hut, and they are still there today. | 他看见妻子又坐在原来的小茅屋里，直到今天他们还住在那儿。
