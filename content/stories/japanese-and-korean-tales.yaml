id: japanese-and-korean-tales
title: Tales of Japan and Korea
translation: 日韩民间故事
collection: world-tales
cover: {color: coral, sprites: [momotaro, tanuki]}
stories:
  - id: momotaro-peach-boy
    title: Momotaro the Peach Boy
    translation: 桃太郎
    level: long
    source: Japanese folk tale, Momotaro
    scenes: |
      @ river japanese-old-woman surprise peach
      An old woman was washing clothes when a huge peach came floating down the river. | 老奶奶正在洗衣服，一个大桃子顺着河漂了下来。
      She carried it home to share with her husband. | 她把桃子抱回家，想和老爷爷一起吃。
      @ japanese-village japanese-old-man baby peach japanese-old-woman
      Before they could cut it, it opened, and there sat a baby boy! | 还没等他们切，桃子就裂开了，里面坐着一个男娃娃！
      They named him Momotaro, the Peach Boy, and he grew up kind and strong. | 他们给他取名桃太郎，他长得又善良又强壮。
      @ japanese-village momotaro dango japanese-old-woman
      In those days, ogres often came from their island to rob the villages. | 那时候，鬼岛上的妖怪常来村里抢东西。
      "I'm going to stop them," said Momotaro. | 桃太郎说：“我要去制止他们。”
      The old woman was worried, but she made him the best dumplings in Japan. | 老奶奶很担心，但还是给他做了全日本最好吃的团子。
      @ road momotaro dog monkey pheasant
      On the road he met a dog. | 路上，他遇见一只狗。
      "Give me a dumpling, and I'll come with you," it said. | 狗说：“给我一个团子，我就跟你去。”
      A monkey said the same, and so did a pheasant. | 猴子也这么说，野鸡也这么说。
      At first the three quarrelled, but Momotaro shared everything fairly, and they became friends. | 起初他们三个老吵架，可桃太郎什么都分得公平，他们就成了朋友。
      @ sea momotaro dog monkey
      They sailed across the sea to a black island with a great iron gate. | 他们渡过大海，来到一座黑色的岛，岛上有一扇大铁门。
      The pheasant flew over it, and the monkey climbed up and opened the lock. | 野鸡飞了过去，猴子爬上去打开了锁。
      @ cave momotaro dog monkey oni
      "A boy and his pets!" laughed the ogres, but they did not laugh for long. | 妖怪们笑道：“一个小孩带着几只小动物！”可他们没笑多久。
      The dog bit their legs, the monkey scratched, and the pheasant pecked their heads. | 狗咬他们的腿，猴子抓他们的脸，野鸡啄他们的头。
      Momotaro picked up their chief and threw him flat on his back. | 桃太郎举起妖怪头领，把他摔了个仰面朝天。
      @ cave momotaro chest oni tears
      "We give up!" cried the chief. "We'll never steal again!" | 头领喊道：“我们投降！再也不抢东西了！”
      @ japanese-village momotaro gold japanese-old-man japanese-old-woman
      The friends took all the treasure back to the villages. | 伙伴们把财宝全都送回了各个村子。
      But the old couple only wanted one thing, and he was walking up the path. | 可老两口盼的只有一样，他正沿着小路走来呢。
  - id: urashima-taro
    title: Urashima Taro
    translation: 浦岛太郎
    level: long
    source: Japanese folk tale, Urashima Taro
    scenes: |
      @ beach japanese-man turtle japanese-boy
      A young fisherman called Taro saw some boys teasing a turtle. | 年轻的渔夫太郎看见几个孩子在欺负一只海龟。
      He gave them his last coins and carried it back to the sea. | 他把身上仅有的钱给了他们，把海龟送回了大海。
      @ sea japanese-man turtle
      A few days later, a voice called to him from beside his boat. | 几天以后，船边有个声音在叫他。
      "You saved my life. Climb on, and I'll show you the Dragon Palace." | “你救了我的命。骑上来吧，我带你去看龙宫。”
      @ underwater japanese-man japanese-princess coral tropical-fish
      Down they went, to a palace of coral and pearls. | 他们潜入海底，来到一座珊瑚和珍珠造的宫殿。
      A princess welcomed him, and the fish danced while he ate. | 一位公主迎接他，他吃饭时，鱼儿为他跳舞。
      There were four windows, and each looked out on a different season. | 宫里有四扇窗，每扇窗外是一个不同的季节。
      @ underwater japanese-man box japanese-princess tears
      Taro was happy for three days, and then he thought of his parents. | 太郎快活地过了三天，想起了自己的父母。
      "I must go home," he said. "They'll be worried." | 他说：“我得回家了，他们会担心的。”
      Sadly, the princess gave him a little box. | 公主难过地送给他一个小盒子。
      "Keep this with you, but never open it." | “把它带在身边，可千万别打开。”
      @ japanese-village japanese-man question japanese-old-woman
      The beach was the same, but the houses and faces were all strange. | 海滩还是老样子，可房子和人全都不认识了。
      Where his home had been, there was only grass. | 他家原来的地方，只剩下一片野草。
      "Do you know the house of Urashima Taro?" he asked an old woman. | 他问一位老婆婆：“您知道浦岛太郎的家吗？”
      "The boy in the story? He went to sea three hundred years ago." | “故事里的那个小伙子？他三百年前就出海去啦。”
      @ beach japanese-man tears box
      Taro sat on the sand, with nothing left but the box. | 太郎坐在沙滩上，除了盒子，他什么都没有了。
      Perhaps it could help him, he thought, and he lifted the lid. | 他想，也许盒子能帮他，就打开了盖子。
      @ beach japanese-old-man box cloud
      A little white smoke came out, and his hair turned as white as snow. | 一缕白烟飘了出来，他的头发变得雪白。
      The box had been keeping all his years. | 原来，盒子里装着的是他所有的岁月。
  - id: moon-princess
    title: The Moon Princess
    translation: 辉夜姬
    level: long
    source: Japanese folk tale, The Tale of the Bamboo Cutter
    scenes: |
      @ bamboo-forest japanese-old-man surprise bamboo baby
      One day, an old bamboo cutter saw a stem shining like a lamp. | 一天，砍竹子的老爷爷看见一根竹子像灯一样发光。
      Inside was a baby girl, no bigger than his thumb. | 竹子里有个女娃娃，只有他的拇指那么大。
      He and his wife had no children, so they called her their own. | 他和老伴没有孩子，就把她当成了亲生女儿。
      @ japanese-village japanese-old-man japanese-princess japanese-old-woman
      In only three months, Kaguya grew into a young woman who lit up the house. | 只过了三个月，辉夜姬就长成了大姑娘，照得满屋生辉。
      @ japanese-village japanese-princess samurai gem japanese-man
      Five lords came to marry her, and she asked each for an impossible gift. | 五位贵族来求婚，她向每人要一件不可能找到的礼物。
      One brought a branch of jewels, which he said came from a magic mountain. | 有一位带来一根宝石树枝，说是从仙山上采的。
      But then the men who had made it arrived, asking to be paid! | 可做这根树枝的工匠随后就上门讨工钱来了！
      The other four did no better. | 另外四位也好不到哪里去。
      @ night-sky japanese-princess tears japanese-old-man moon
      That summer, Kaguya began to cry whenever she looked at the moon. | 那年夏天，辉夜姬一望见月亮就流泪。
      "What is it, my child?" asked the old man. | 老爷爷问：“孩子，你怎么啦？”
      "I come from there, Father. At the next full moon, they will take me back." | “父亲，我是从那里来的。下次月圆，他们就要接我回去了。”
      @ night-sky samurai japanese-princess cloud moon
      The emperor sent two thousand soldiers to guard the house. | 天皇派了两千名士兵守住房子。
      But at midnight a shining cloud came down, and not one could lift his bow. | 可到了半夜，一朵发光的云降下来，谁也举不起弓了。
      @ night-sky japanese-old-woman japanese-old-man japanese-princess letter
      The moon people held out a coat of feathers that would make her forget. | 月宫的人捧来一件羽衣，穿上它就会忘掉一切。
      "Wait," she said, and first she wrote a letter. | 她说：“等一等。”她先写了一封信。
      "Thank you for loving me. When the moon shines, think of your daughter." | “谢谢你们疼爱我。月亮升起的时候，请想想你们的女儿。”
      @ night-sky japanese-old-man japanese-old-woman moon
      Then she rose into the sky. | 然后，她升上了天空。
      And on every clear night, two old people sat outside, looking up. | 从此每个晴朗的夜晚，都有两位老人坐在屋外，抬头望着。
  - id: one-inch-boy
    title: The One-Inch Boy
    translation: 一寸法师
    level: long
    source: Japanese folk tale, Issun-boshi
    scenes: |
      @ japanese-village japanese-old-man tom-thumb japanese-old-woman
      An old couple wished for a child, even a very small one. | 一对老夫妻盼着有个孩子，哪怕很小很小也好。
      Their wish came true, and their son was just one inch tall. | 愿望实现了，他们的儿子只有一寸高。
      The years went by, but he never grew at all. | 一年年过去，他一点儿也没长。
      @ river tom-thumb bowl needle chopsticks
      "I'm going to the city to make my name," he said one day. | 一天，他说：“我要到京城去闯一闯。”
      His mother gave him a needle for a sword. | 妈妈给他一根针当宝剑。
      He sailed down the river in a rice bowl, rowing with a chopstick. | 他坐着饭碗，用筷子当桨，顺河而下。
      @ japanese-village tom-thumb shoe japanese-king question
      At the biggest house in the city, he shouted, "Hello! I want a job!" | 他来到京城最大的宅子前，喊道：“喂！我要找活儿干！”
      The lord looked everywhere and finally found him beside a shoe. | 老爷四处找，最后才在一只鞋旁边看见他。
      He liked the brave little fellow and made him his daughter's guard. | 老爷喜欢这个勇敢的小家伙，就让他给女儿当护卫。
      @ forest japanese-princess surprise tom-thumb oni
      One day, as they came home from the temple, an ogre jumped out. | 一天，他们从寺庙回来，一个妖怪跳了出来。
      "Touch her, and you'll have to fight me!" cried the boy. | 一寸法师大喊：“你敢碰她，先过我这一关！”
      The ogre laughed, picked him up and swallowed him whole. | 妖怪哈哈大笑，捏起他一口吞了下去。
      @ forest tom-thumb needle oni tears
      It was dark inside, but the boy still had his needle. | 肚子里一片漆黑，可他还有那根针。
      He ran about, pricking here and pricking there. | 他跑来跑去，这儿扎一下，那儿扎一下。
      "Ow! Ow!" howled the ogre, and he coughed him out and ran away. | “哎哟！哎哟！”妖怪嚎叫着把他咳了出来，逃走了。
      @ forest japanese-princess hammer tom-thumb sparkles
      He had dropped his magic hammer, and the girl picked it up. | 妖怪丢下了他的宝槌，小姐把它捡了起来。
      "It gives wishes," she said. "What is yours?" Then she shook it. | 她说：“它能实现愿望，你的愿望是什么？”说着摇了摇宝槌。
      @ japanese-village japanese-princess heart japanese-man
      He grew and grew, until he could look into her eyes. | 他长呀长，一直长到能平视她的眼睛。
      He was now a tall young man, and every bit as brave as before. | 他成了一个高大的青年，还和从前一样勇敢。
  - id: cranes-gift
    title: The Crane's Gift
    translation: 仙鹤报恩
    level: long
    source: Japanese folk tale, Tsuru no Ongaeshi
    scenes: |
      @ snow japanese-old-man crane trap
      One snowy day, a poor old man found a crane caught in a trap. | 一个下雪天，一位穷苦的老爷爷看见一只仙鹤被夹住了。
      "Keep still," he said, and he gently set her free. | “别动。”他说着，轻轻地把她放了。
      She flew round his head three times and disappeared. | 仙鹤在他头顶盘旋了三圈，飞走了。
      @ night-chinese-room japanese-old-man japanese-old-woman japanese-girl
      That night, a girl knocked at the door. | 那天夜里，一个姑娘来敲门。
      "I have lost my way in the snow. May I stay?" | “我在雪里迷了路，可以借宿吗？”
      The old couple shared their thin soup, and soon she was like a daughter. | 老两口把稀汤分给她喝，不久她就像他们的女儿一样了。
      @ chinese-room japanese-girl loom japanese-old-woman
      "Let me weave for you," she said. "But promise never to look while I work." | 她说：“让我为你们织布吧。不过要答应我，织布时千万别看。”
      For three days, they heard the loom behind the door. | 一连三天，门后传来织布机的声音。
      She came out with a cloth as light and bright as snow. | 她捧出一匹布，像雪一样轻，像雪一样亮。
      @ japanese-village japanese-old-man scarf gold
      It sold for enough to feed them all winter. | 卖布的钱，够他们吃一整个冬天。
      She made another, but each time she looked thinner and paler. | 她又织了一匹，可每织一次，她就更瘦、更苍白。
      @ night-chinese-room japanese-old-woman surprise crane loom
      "I'm worried about her," said the old woman, and she opened the door a little. | “我真担心她。”老奶奶说着，把门推开了一条缝。
      There was no girl inside. | 里面没有姑娘。
      A crane stood at the loom, weaving her own feathers into the cloth. | 一只仙鹤站在织布机前，正把自己的羽毛织进布里。
      @ chinese-room japanese-girl tears japanese-old-man japanese-old-woman
      "I am the bird you saved," she said. "Now that you know, I cannot stay." | 她说：“我就是您救的那只鹤。你们知道了，我就不能再留下了。”
      "We don't want the cloth," they cried. "We only want you!" | 老两口哭着说：“我们不要布，我们只要你呀！”
      @ snow japanese-old-man japanese-old-woman crane
      But she was already spreading her wings. | 可她已经张开了翅膀。
      She flew round the little house three times, and then away over the mountains. | 她绕着小屋飞了三圈，越过群山远去了。
  - id: hats-for-stone-statues
    title: Hats for the Stone Statues
    translation: 给石像戴斗笠
    level: medium
    source: Japanese folk tale, Kasa Jizo
    scenes: |
      @ snow japanese-old-man straw-hat japanese-old-woman
      It was New Year's Eve, and an old couple had no rice. | 除夕到了，一对老夫妻家里没有米。
      The old man took five straw hats to sell in town. | 老爷爷带着五顶斗笠去镇上卖。
      But nobody bought even one. | 可是一顶也没卖出去。
      @ snow japanese-old-man stone-statue stone-statue stone-statue
      Going home, he passed six stone statues, covered in snow. | 回家路上，他经过六尊落满了雪的石像。
      "How cold you must be!" he said. | 他说：“你们一定很冷吧！”
      He brushed off the snow and gave each one a hat. | 他拂去积雪，给他们一一戴上斗笠。
      There was none for the sixth, so he gave it his own. | 第六尊没有了，他就把自己的给了它。
      @ night-chinese-room japanese-old-man japanese-old-woman heart
      "That was a good thing to do," said his wife. | 老奶奶说：“你做了件好事。”
      They drank some hot water and went to bed. | 他们喝了点热水就睡了。
      In the night, they heard heavy steps, and then a bump. | 夜里，他们听见沉重的脚步声，接着是咚的一响。
      @ snow japanese-old-woman sack stone-statue stone-statue
      Outside the door lay rice, fish and New Year cakes. | 门外堆着大米、鱼和年糕。
      And six small figures in hats were walking away through the snow. | 六个戴斗笠的小身影，正踏着雪渐渐走远。
  - id: dancing-teapot
    title: The Dancing Teapot
    translation: 会跳舞的茶壶
    level: medium
    source: Japanese folk tale, Bunbuku Chagama
    scenes: |
      @ chinese-room chinese-monk teapot fire
      A monk put his new teapot on the fire. | 一个和尚把新茶壶放到火上。
      "Ouch!" it cried, and out popped a head, legs and a tail. | 茶壶叫了声“好烫！”，冒出了脑袋、四条腿和尾巴。
      The frightened monk sold it to a poor man. | 和尚吓坏了，把它卖给了一个穷人。
      @ night-chinese-room japanese-man surprise tanuki teapot
      That night, the teapot woke its new owner. | 那天夜里，茶壶叫醒了新主人。
      "I'm really a raccoon dog, and I'm stuck in this shape." | “我其实是只狸猫，变不回去了。”
      "Keep me off the fire, and I'll help you." | “别把我放在火上，我会帮你的。”
      The man shared his last rice cake with it. | 那人把最后一块年糕分给了它。
      @ japanese-village japanese-man tanuki music japanese-girl
      Next day, they put on a show. | 第二天，他们办起了表演。
      The teapot danced on a rope, holding a little umbrella. | 茶壶打着小伞，在绳子上跳舞。
      People came from far away, and the man grew rich. | 人们大老远赶来看，那人发了财。
      @ japanese-village japanese-man teapot zzz temple
      "You have worked enough, my friend," he said at last. | 最后他说：“朋友，你已经够辛苦了。”
      He took it back to the temple, with half the money. | 他把茶壶连同一半的钱送回了寺庙。
      There it sleeps on a soft cushion, far from any fire. | 它在那里睡在软垫子上，离火远远的。
  - id: old-man-who-made-trees-bloom
    title: The Old Man Who Made Trees Bloom
    translation: 开花爷爷
    level: long
    source: Japanese folk tale, Hanasaka Jiisan
    scenes: |
      @ field japanese-old-man white-dog gold
      A kind old man had a white dog, and he loved it like a child. | 一位好心的老爷爷有只白狗，他把它当孩子一样疼。
      One day it scratched at the ground and barked, "Dig here!" | 一天，白狗刨着地叫：“挖这里！”
      The old man dug and found a heap of gold coins. | 老爷爷一挖，挖出了一堆金币。
      @ field japanese-man anger white-dog stones
      His greedy neighbour borrowed the dog, but he dug up only rubbish. | 贪心的邻居把狗借去，却只挖出一堆垃圾。
      He treated it so badly that the poor animal died. | 他拿白狗出气，可怜的白狗死了。
      @ garden japanese-old-man tears pine-tree
      The old man buried his friend and planted a little tree there. | 老爷爷埋葬了他的朋友，在那儿种下一棵小树。
      It grew tall in just a few days. | 没过几天，小树就长得又高又大。
      @ japanese-village japanese-old-man mortar gold japanese-old-woman
      "Our dog loved rice cakes," said his wife. "Let's make some for him." | 老奶奶说：“我们的狗最爱吃年糕，给它做一点吧。”
      They made a big bowl from the wood and began to pound the rice. | 他们用那棵树做了个臼，舂起米来。
      Every grain turned to gold! | 每一粒米都变成了金子！
      @ japanese-village japanese-man anger mortar fire
      The neighbour borrowed that too, but his rice turned to mud, so he burned it. | 邻居又把臼借了去，可他的米变成了泥，他就把臼烧了。
      Sadly, the old man carried the ashes home in a basket. | 老爷爷伤心地用篮子把灰装回家。
      @ japanese-village japanese-old-man surprise basket blossom-tree
      The winter wind blew some onto a dead cherry tree, and it burst into flower. | 寒风把一些灰吹到枯樱树上，枯树一下子开满了花。
      Just then, a great lord came riding by. | 正巧，一位大老爷骑马经过。
      @ japanese-village japanese-king blossom-tree japanese-old-man blossom-tree
      The old man threw more ashes, until the whole road was pink. | 老爷爷又撒了些灰，整条路都变成了粉红色。
      "Spring in winter!" cried the lord, and he gave him many presents. | “冬天里的春天！”大老爷赞叹着，赏了他许多礼物。
      @ japanese-village japanese-king anger japanese-man tears
      "I can do that!" shouted the neighbour, and he threw some too. | 邻居喊着“我也会！”，也撒了一把。
      It all went in the lord's eyes, and what he got was not a present. | 灰全飞进了大老爷的眼睛，他得到的可就不是礼物了。
  - id: sparrows-two-boxes
    title: The Sparrow's Two Boxes
    translation: 麻雀的两个箱子
    level: medium
    source: Japanese folk tale, Shitakiri Suzume
    scenes: |
      @ japanese-village japanese-old-man heart sparrow
      An old man had a pet sparrow, and he loved her dearly. | 老爷爷养了一只麻雀，非常疼爱她。
      One day, she ate some of his wife's rice paste. | 一天，麻雀吃了老奶奶的米糊。
      The angry woman hurt her and chased her away. | 老奶奶气得弄伤了她，把她赶走了。
      @ bamboo-forest japanese-old-man sparrow sparrow feast
      The old man searched until he found her in the bamboo forest. | 老爷爷找呀找，终于在竹林里找到了她。
      Her family gave him dinner and danced for him. | 麻雀一家请他吃饭，还为他跳舞。
      @ bamboo-forest japanese-old-man box chest sparrow
      "Take a present," they said. "The big box or the small one?" | 他们说：“带件礼物吧，要大箱子还是小箱子？”
      "The small one, please. I'm old." | “我老了，就要小的吧。”
      At home, he found it was full of gold. | 回家一看，里面全是金子。
      @ bamboo-forest japanese-old-woman chest sparrow
      "Why didn't you take the big one?" cried his wife. | 老奶奶叫道：“你怎么不拿大的？”
      She marched into the forest and asked for it. | 她冲进竹林，张口就要大箱子。
      She could not wait, so she opened it on the road. | 她等不及，半路上就打开了。
      @ road japanese-old-woman surprise snake toad
      Out jumped snakes, toads and goblins! | 蛇、癞蛤蟆和小妖怪全跳了出来！
      She ran home, and she was never unkind to a bird again. | 她逃回家，从此再也不欺负小鸟了。
  - id: one-piece-of-straw
    title: One Piece of Straw
    translation: 一根稻草
    level: long
    source: Japanese folk tale, Warashibe Choja
    scenes: |
      @ japanese-village japanese-man temple
      A poor young man went to the temple and prayed for better luck. | 一个穷小伙子到寺庙里祈求好运。
      "Keep the first thing you touch," said a voice, "and go west." | 一个声音说：“拿好你最先碰到的东西，往西走。”
      @ road japanese-man wheat fly
      On the way out he fell over, and his hand closed on a straw. | 出门时他摔了一跤，手里抓到一根稻草。
      It did not look very lucky, but he kept it. | 这可不像什么好运，不过他还是拿着。
      When a fly kept bothering him, he tied it to the end. | 一只飞虫老来烦他，他就把它拴在稻草头上。
      @ road japanese-man orange japanese-boy japanese-woman
      A crying child saw the buzzing toy and began to laugh. | 一个正在哭的孩子看见这个嗡嗡响的玩意儿，笑了起来。
      The young man gave it to him, and the mother gave him three oranges. | 小伙子把它送给孩子，孩子的妈妈给了他三个橘子。
      @ road japanese-man scarf japanese-princess
      Further on, a lady was sitting by the road, weak with thirst. | 再往前走，一位小姐渴得没了力气，坐在路边。
      He gave her the oranges, and she thanked him with a roll of silk. | 他把橘子给了她，她回赠了一匹丝绸。
      @ field japanese-man horse zzz samurai
      Next he met a soldier whose horse had fallen down. | 接着，他遇见一位武士，武士的马倒在地上。
      "I have no time for this animal," said the soldier. | 武士说：“我可没工夫管这匹马。”
      "Then take my silk, and leave him with me." | “那就把我的丝绸拿去，把马留给我吧。”
      He brought water and sat by the horse all night, and it got well. | 他打来水，守了一整夜，马好了起来。
      @ japanese-village japanese-man horse japanese-old-man temple
      At last he came to a big house, whose owner was leaving on a journey. | 最后他来到一座大宅子前，主人正要出远门。
      "Lend me that horse, and look after my house and fields," said the man. | 主人说：“把马借给我，你替我照看房子和田地。”
      "If I don't come back in three years, they are yours." | “我要是三年不回来，就都归你。”
      @ rice-field japanese-man heart temple wheat
      He never came back, and the young man became a rich farmer. | 那人一直没有回来，小伙子成了富裕的农夫。
      All his life, he never threw away a single straw. | 他一辈子连一根稻草也没扔过。
  - id: husband-for-miss-mouse
    title: A Husband for Miss Mouse
    translation: 老鼠嫁女
    level: short
    source: Japanese folk tale, Nezumi no Yomeiri
    scenes: |
      @ japanese-village rat mouse sun
      "My daughter needs the greatest husband," said Mouse. | 鼠爸爸说：“我的女儿要嫁给最强的丈夫。”
      First he asked the sun. | 他先去问太阳。
      "The cloud is greater. He covers me." | “云比我强，他能遮住我。”
      @ sky rat cloud wind
      "The wind blows me away," said the cloud. | 云说：“风能把我吹走。”
      "The wall stops me," said the wind. | 风说：“墙能把我挡住。”
      @ japanese-village rat question wall
      So he went to the wall. | 他又去找墙。
      "Ouch!" said the wall. "Someone is biting me!" | 墙说：“哎哟！有谁在咬我！”
      @ japanese-village mouse heart brown-mouse wall
      Out came the young mouse from next door. | 钻出来的是隔壁的鼠小伙。
      Miss Mouse had loved him all along! | 鼠小姐早就喜欢他啦！
  - id: stonecutter
    title: The Stonecutter
    translation: 石匠
    level: medium
    source: Lang's Crimson Fairy Book, The Stone-Cutter
    scenes: |
      @ mountain japanese-man hammer rock
      A stonecutter was tired of his hard life. | 一个石匠过厌了辛苦的日子。
      "I wish I were rich," he sighed, and a spirit heard him. | 他叹气说：“我要是有钱就好了。”山神听见了。
      @ japanese-village japanese-king sun
      At once he was rich, but then he saw a prince. | 他立刻成了富翁，可他又看见了一位王子。
      So he became a prince, but the sun burned his face. | 他就变成了王子，可太阳晒疼了他的脸。
      "The sun is greater. I wish I were the sun!" | “太阳更厉害。我要是太阳就好了！”
      @ sky sun cloud
      He shone proudly, until a cloud got in his way. | 他得意地照耀着，直到一朵云挡住了他。
      "I wish I were that cloud!" | “我要是那朵云就好了！”
      @ mountain rain rock
      He rained until the rivers washed everything away, except one great rock. | 他下起大雨，河水冲走了一切，只有一块巨石不动。
      "Then let me be the rock. Nothing is stronger than that." | “那就让我做石头吧，没有什么比它更强了。”
      @ mountain rock surprise hammer
      One morning, he felt something at his feet. Tap, tap, tap. | 一天早上，他觉得脚下有动静：叮，叮，叮。
      It was a little man with a hammer. | 那是一个拿着锤子的小小的人。
      @ mountain japanese-man music hammer rock
      So he became a stonecutter again, and he sang as he worked. | 于是他又变回了石匠，一边干活一边唱歌。
  - id: waving-cat
    title: The Waving Cat
    translation: 招财猫
    level: short
    source: Japanese legend, The Cat of Gotokuji
    scenes: |
      @ japanese-village chinese-monk white-cat temple
      A poor monk took in a cat. | 一个穷和尚收留了一只猫。
      His temple was old and falling down. | 他的寺庙又旧又破。
      @ japanese-village samurai rain tree white-cat
      One day, a lord stood under a tree. | 一天，一位老爷站在树下。
      He was hiding from a storm. | 他在躲雷雨。
      The cat lifted one paw and waved. | 猫举起一只爪子，招了招。
      The lord walked over to look. | 老爷走过去看。
      @ japanese-village tree lightning samurai surprise
      Crash! Lightning hit the tree! | 咔嚓！闪电劈中了那棵树！
      "This cat has saved my life," he said. | 他说：“这只猫救了我的命。”
      @ japanese-village chinese-monk white-cat heart temple
      He built the monk a new temple. | 他为和尚修了一座新庙。
      Waving cats have meant good luck ever since. | 从此，招手的猫就代表好运。
  - id: sun-hides-in-cave
    title: The Sun Hides in a Cave
    translation: 太阳躲进山洞
    level: medium
    source: Kojiki, Amaterasu and the Rock Cave
    scenes: |
      @ field japanese-princess tears samurai storm
      The sun goddess had a wild brother, the god of storms. | 太阳女神有个粗野的弟弟，是风暴之神。
      He flattened her rice fields and broke her loom. | 他踏平了她的稻田，砸坏了她的织布机。
      So she went into a cave and closed it with a rock. | 她就躲进山洞，用巨石堵住了洞口。
      @ night-sky japanese-old-man japanese-woman rock
      The whole world went dark, and nothing would grow. | 整个世界一片漆黑，什么也不长了。
      The other gods begged her to come out, but she would not. | 众神求她出来，她就是不肯。
      @ night-sky japanese-woman music mirror rooster
      Then they hung a mirror on a tree and brought some roosters. | 于是他们在树上挂起一面镜子，又抱来几只公鸡。
      One goddess jumped on a tub and did a funny dance. | 一位女神跳上木桶，跳起了滑稽的舞。
      Eight million gods roared with laughter. | 八百万神明哄堂大笑。
      @ cave japanese-princess question mirror
      "How can they be happy without me?" the sun wondered. | 太阳女神纳闷：“没有我，他们怎么还这么高兴？”
      She looked out and saw a wonderful, shining face. | 她探头一看，看见一张光彩照人的脸。
      As she stepped closer, a strong god pulled the rock away. | 她刚走近一步，大力神就把巨石搬开了。
      @ rice-field japanese-princess sun rooster
      The face was her own, and the world was bright again. | 那张脸就是她自己，世界又亮了起来。
  - id: tiger-in-picture
    title: The Tiger in the Picture
    translation: 屏风上的老虎
    level: short
    source: Ikkyu tales, The Tiger on the Screen
    scenes: |
      @ palace-hall japanese-king painting little-monk
      A great lord wanted to test clever Ikkyu. | 将军想考一考聪明的一休。
      He showed him a painting of a tiger. | 他指给一休看一幅老虎的画。
      "It comes out at night. Please catch it." | “它一到夜里就跑出来，请你捉住它。”
      @ palace-hall little-monk rope painting
      Ikkyu asked for a strong rope. | 一休要来一根结实的绳子。
      He stood in front of the picture. | 他在画前摆好架势。
      "I'm ready, sir. Now chase it out!" | “大人，我准备好了，请把它赶出来吧！”
      @ palace-hall japanese-king surprise little-monk
      "How can I? It's only a picture!" | “那怎么行？这只是一幅画呀！”
      "Then how can I catch it?" | “那我又怎么捉得住呢？”
      @ palace-hall japanese-king heart little-monk dango
      The lord laughed and sent for cakes. | 将军大笑，叫人端来了点心。
  - id: tiger-and-dried-persimmon
    title: The Tiger and the Dried Persimmon
    translation: 老虎和柿饼
    level: medium
    source: Korean folk tale, The Tiger and the Persimmon
    scenes: |
      @ night-courtyard tiger temple
      One night, a hungry tiger crept up to a house. | 一天夜里，一只饿虎悄悄来到一户人家窗外。
      Inside, a baby was crying. | 屋里，一个娃娃正在哭。
      @ night-chinese-room chinese-woman baby tears
      "Hush, or the tiger will come!" said the mother. | 妈妈说：“别哭，再哭老虎就来了！”
      The baby cried even louder. | 娃娃哭得更响了。
      "Look, here's a dried persimmon," she said, and he stopped at once. | 她说：“看，柿饼来了。”娃娃立刻不哭了。
      @ night-courtyard tiger surprise cow
      "He isn't afraid of me, but he fears Persimmon!" thought the tiger. | 老虎想：“他不怕我，却怕柿饼！”
      "What a terrible monster it must be." | “那一定是个可怕的怪物。”
      He went to hide in the cow shed. | 他躲进了牛棚。
      @ night-forest thief tiger tears
      A thief came in, felt a warm back and jumped on. | 一个小偷摸进来，摸到暖乎乎的背，就骑了上去。
      "Persimmon has got me!" thought the tiger, and he ran. | 老虎想：“柿饼抓住我了！”撒腿就跑。
      @ mountain thief surprise tree tiger
      At sunrise, the thief saw stripes and grabbed a branch. | 天亮了，小偷看见虎纹，赶紧抓住一根树枝。
      "What a lucky escape!" they both said. | 他俩都说：“好险，总算逃掉了！”
      Neither ever went near that village again. | 他们谁也不敢再靠近那个村子了。
  - id: heungbu-and-swallow
    title: Heungbu and the Swallow
    translation: 兴夫和燕子
    level: long
    source: Korean folk tale, Heungbu and Nolbu
    scenes: |
      @ rice-field chinese-farmer chinese-merchant anger
      When their father died, greedy Nolbu took everything and threw his brother out. | 父亲去世后，贪心的孬夫霸占了全部家产，把弟弟赶出了门。
      So kind Heungbu lived in a tiny hut, and his children were often hungry. | 善良的兴夫只好住在小草屋里，孩子们常常挨饿。
      @ rice-field chinese-farmer swallow nest
      One spring, a baby swallow fell from the nest under his roof. | 一年春天，一只小燕子从他家屋檐下的窝里掉了下来。
      Heungbu tied up its broken leg with thread and fed it until it could fly. | 兴夫用线包扎好它的断腿，一直喂到它会飞。
      The next year, it came back and dropped a seed at his feet. | 第二年，燕子飞回来，在他脚边丢下一粒种子。
      @ field chinese-farmer gourd gourd chinese-woman
      By autumn, three huge gourds had grown on the roof. | 到了秋天，屋顶上结出三个大葫芦。
      "At least we can make soup," said his wife, and they sawed one open. | 妻子说：“至少能煮点汤喝。”他们锯开了一个。
      @ field chinese-farmer surprise gold temple
      Out poured white rice, more than they could ever eat. | 白花花的大米涌了出来，多得怎么也吃不完。
      The second was full of gold. | 第二个里面全是金子。
      From the third came little builders, who put up a fine new house. | 第三个里走出一群小木匠，盖起了一座漂亮的新房。
      @ rice-field chinese-merchant swallow tears
      When Nolbu heard, he caught a swallow, hurt its leg and tied it up. | 孬夫听说了，就捉来一只燕子，弄伤它的腿再包扎起来。
      "There! Now bring me my seed." | “好了！快把我的种子送来。”
      It did, and he too grew three huge gourds. | 燕子果然送来了，他也种出了三个大葫芦。
      @ field chinese-merchant tears gourd oni
      The first was full of smelly mud. | 第一个里面全是臭泥。
      From the second came robbers, who took all his money. | 第二个里跳出强盗，抢光了他的钱。
      From the third came goblins, who knocked his house flat. | 第三个里冒出妖怪，把他的房子推倒了。
      @ rice-field chinese-farmer heart chinese-merchant temple
      Nolbu was sitting in the mud when someone touched his shoulder. | 孬夫正坐在泥里，有人碰了碰他的肩膀。
      "Come home with me, brother," said Heungbu. "We have plenty of room." | 兴夫说：“哥哥，跟我回家吧，我们有的是地方。”
      Nolbu cried for shame, and from that day he was a different man. | 孬夫羞愧得哭了，从那天起，他像换了一个人。
  - id: two-brothers-and-their-rice
    title: Two Brothers and Their Rice
    translation: 兄弟俩的稻谷
    level: medium
    source: Korean folk tale, The Good Brothers
    scenes: |
      @ rice-field chinese-farmer sack chinese-young-man
      Two brothers grew rice together and shared it equally. | 兄弟俩一起种稻子，收成一人一半。
      That night, the younger one could not sleep. | 那天夜里，弟弟睡不着。
      "My brother has a big family. He needs more than I do." | “哥哥一大家子人，比我更需要粮食。”
      @ night-courtyard chinese-young-man sack
      He secretly carried a bag to his brother's house. | 他悄悄背了一袋送到哥哥家。
      @ night-courtyard chinese-farmer sack
      The older one was awake too. | 哥哥也没睡着。
      "My brother is just starting out. He needs more than I do." | “弟弟刚开始过日子，比我更需要粮食。”
      And he did the very same thing. | 他也做了同样的事。
      @ field chinese-young-man question sack sack
      In the morning, each counted his bags and scratched his head. | 早上，两人各自数了数口袋，都挠起了头。
      There were just as many as before! | 竟然一袋也没少！
      It happened again the next night. | 第二夜又是这样。
      @ night-sky chinese-young-man sack chinese-farmer moon
      On the third night, the moon came out from the clouds. | 第三夜，月亮从云里出来了。
      Two men with two bags met in the middle of the path. | 两个背着口袋的人在小路中间碰了面。
      They dropped the rice and hugged each other. | 他们丢下稻谷，紧紧抱在了一起。
  - id: three-year-hill
    title: Three-Year Hill
    translation: 三年坡
    level: short
    source: Korean folk tale, Three-Year Hill
    scenes: |
      @ mountain chinese-old-man dizzy
      An old man fell over on Three-Year Hill. | 一位老爷爷在三年坡上摔了一跤。
      Anyone who fell there had three years left. | 据说在那儿摔倒的人，只能再活三年。
      @ chinese-room chinese-old-man tears bed chinese-boy
      He went to bed, sick with worry. | 他愁得病倒在床上。
      "Go and fall again!" said a boy. | 一个男孩说：“再去摔一跤呀！”
      "One fall gives you three years." | “摔一跤活三年。”
      "So two give six, and ten give thirty!" | “摔两跤活六年，摔十跤活三十年！”
      @ mountain chinese-old-man heart chinese-boy
      The old man ran to the hill. | 老爷爷跑上山坡。
      He rolled down it again and again. | 他一遍又一遍地往下滚。
      "Now I'll live to be two hundred!" | “这下我能活到两百岁啦！”
